export function TripTasks() {
  return null;
}
