// Node has this global and React Native does not. Import this file before the code under test.
delete globalThis.MessageEvent;
