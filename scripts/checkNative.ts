import { checkBundles } from './nativeChecks/checkBundles';
import { checkNativeConfig } from './nativeChecks/checkNativeConfig';

checkNativeConfig();
checkBundles();
