// Checks the native projects without the Android SDK or Xcode. Each module registers node:test cases.
import './android-checks.mjs';
import './ios-checks.mjs';
import './library-checks.mjs';
import './bundle-checks.mjs';
