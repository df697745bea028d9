// What can be known about the native projects without either SDK. Node's runner reports each check.
import './checkNative/android';
import './checkNative/ios';
import './checkNative/libraries';
import './checkNative/linking';
