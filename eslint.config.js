import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import boundaries from "eslint-plugin-boundaries";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";

/** A server module imports only modules of an earlier tier, through their index.ts. */
const moduleTiers = [
  ["appErrors", "organiser", "photos", "tableImport", "translations"],
  ["accounts"],
  ["events", "notifications"],
  ["busSchedule", "discountCodes", "questions"],
  ["bookings"],
  [
    "payments",
    "announcements",
    "answers",
    "programme",
    "venue",
    "bus",
    "attendees",
    "roomAssignments",
    "waitlist"
  ],
  ["chat", "checkIn", "danceRoles", "locations"],
  ["boarding", "bookingDocuments", "bookingTransfers"],
  ["bookingLinks", "bookingWorkflows"],
  [
    "accountDeletion",
    "bankStatements",
    "bookingImport",
    "collaboratorDancers",
    "doorSales",
    "dataExport",
    "changes",
    "eventWorkflows",
    "photoCleanup",
    "reports"
  ],
  ["eventPages"]
];

const tierPolicies = moduleTiers.slice(1).map((names, index) => ({
  from: { element: { type: "module", captured: { name: names } } },
  allow: {
    to: {
      element: {
        type: "module",
        captured: { name: moduleTiers.slice(0, index + 1).flat() },
        fileInternalPath: "index.ts"
      }
    }
  }
}));

/** A directory of the app imports only those that follow it. */
const appLayers = [
  "navigation",
  "screens",
  "tasks",
  "components",
  "hooks",
  "realtime",
  "store",
  "api",
  "documents",
  "device",
  "i18n",
  "theme"
];

/** Each screen is its own element, so that no screen imports another. */
const appElements = appLayers.map((type) => ({
  type,
  pattern: type === "screens" ? "apps/mobile/src/screens/*" : `apps/mobile/src/${type}`
}));

const appLayerPolicies = [
  ...appLayers.slice(0, -1).map((type, index) => ({
    from: { element: { type } },
    allow: { to: { element: { type: appLayers.slice(index + 1) } } }
  })),
  {
    allow: {
      to: { element: { type: "store", fileInternalPath: ["createStore.ts", "rootReducer.ts"] } },
      dependency: { kind: "type" }
    }
  }
];

const largeIndexModules = ["date-fns", "date-fns/locale", "lucide-react-native"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import by path: the index loads the whole package."
}));

const duplicatedModule = {
  name: "@reduxjs/toolkit/query",
  message: "Import from @reduxjs/toolkit/query/react: Metro would bundle a second copy."
};

/** An import of a database library, and any method or property of an executor. */
const querySelectors = [
  "ImportDeclaration[source.value=/^(drizzle-orm|pg$)/]",
  "MemberExpression[object.name=/^(database|transaction|executor)$/]",
  "MemberExpression[object.property.name='database']"
];

const mobileFiles = ["apps/mobile/**", "dev/mobile/**"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "e2e/output/"]),
  js.configs.recommended,
  { files: mobileFiles, extends: [expoConfig] },
  // The compiler already checks what these rules check, without parsing every dependency again.
  {
    files: mobileFiles,
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      // RTK Query declares an endpoint without an argument or a result as `void`.
      "@typescript-eslint/no-invalid-void-type": "off",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }]
    }
  },
  {
    files: ["apps/*/src/**", "apps/mobile/app/**", "apps/mobile/index.tsx", "packages/*/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [...largeIndexModules, duplicatedModule], patterns: ["@rueda/dev-*", "**/dev/**"] }
      ]
    }
  },
  {
    files: ["apps/mobile/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]",
          message: "A live region does nothing on iOS; call useAnnouncement"
        }
      ]
    }
  },
  {
    files: ["apps/api/src/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        ...["iconv-lite", "jschardet", "read-excel-file/node", "write-excel-file/node"].map((name) => ({
          name,
          allowTypeImports: true,
          message: "Load it with import(), so that only the worker process holds it in memory"
        }))
      ]
    }
  },
  {
    files: ["apps/api/src/modules/**"],
    ignores: ["**/infrastructure/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...querySelectors.map((selector) => ({ selector, message: "Only infrastructure/ builds queries" }))
      ]
    }
  },
  {
    files: ["apps/api/src/modules/**"],
    plugins: { boundaries },
    settings: {
      "boundaries/elements": [{ type: "module", pattern: "apps/api/src/modules/*", capture: ["name"] }],
      "import/resolver": { typescript: true }
    },
    rules: { "boundaries/dependencies": ["error", { default: "disallow", policies: tierPolicies }] }
  },
  {
    files: ["apps/mobile/src/**"],
    plugins: { boundaries },
    settings: { "boundaries/elements": appElements },
    rules: { "boundaries/dependencies": ["error", { default: "disallow", policies: appLayerPolicies }] }
  }
);
