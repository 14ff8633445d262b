import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as reactInternals } from "react";

// React's development build captures a stack trace for each element until this counter reaches its limit.
// That is a quarter of a screen test's CPU time, and React has no option for it.
Object.defineProperty(reactInternals, "recentlyCreatedOwnerStacks", { get: () => Infinity, set() {} });

// The preset's mock returns the same value, but records every one of React's calls.
performance.now = Date.now;
