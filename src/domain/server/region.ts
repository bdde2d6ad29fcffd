/** Frankfurt. The server deploys to this region and the app calls it. */
export const FUNCTIONS_REGION = 'europe-west3';
