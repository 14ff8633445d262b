// CI has no Xcode and no Android SDK. These tests search the libraries' native sources for compile errors.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { test } from "node:test";

import { runAppCommand } from "../support/runAppCommand.ts";

const SOURCE_PATTERN = "**/*.{gradle,kts,kt,java,h,m,mm,cpp,swift}";
/** No app build compiles these directories. */
const EXCLUDED_DIRECTORIES = ["node_modules", "test", "androidTest", "Tests", "windows", "macos"];

function listSourcePaths(directory) {
  const exclude = (path) => EXCLUDED_DIRECTORIES.includes(basename(path));
  return globSync(SOURCE_PATTERN, { cwd: directory, exclude }).map((path) => join(directory, path));
}

function readSources(paths) {
  return paths.map((path) => ({ path, text: readFileSync(path, "utf8") }));
}

const { dependencies, reactNativePath } = runAppCommand(
  "expo-modules-autolinking",
  "react-native-config",
  "--platform",
  "android"
);
const libraries = {
  ...dependencies,
  ...runAppCommand("expo-modules-autolinking", "search", "--platform", "android"),
  ...runAppCommand("expo-modules-autolinking", "search", "--platform", "apple")
};
const librarySources = readSources(
  Object.values(libraries).flatMap(({ root, path }) => listSourcePaths(root ?? path))
);
const reactNativePaths = [reactNativePath, join(reactNativePath, "../@react-native/gradle-plugin")].flatMap(
  listSourcePaths
);

/** Returns `path: match` for each match of `pattern` in a library whose first group satisfies `isFault`. */
function findFaults(pattern, isFault = () => true) {
  return librarySources.flatMap(({ path, text }) =>
    [...text.matchAll(pattern)].filter(([, group]) => isFault(group)).map(([match]) => `${path}: ${match}`)
  );
}

test("the sources include React Native libraries and Expo modules, for both platforms", () => {
  const fileNames = new Set(librarySources.map(({ path }) => basename(path)));
  const expectedNames = [
    "RNMBXMapView.kt",
    "RNMBXMapView.swift",
    "CalendarModule.kt",
    "CalendarModule.swift"
  ];

  assert.deepEqual(
    expectedNames.filter((name) => !fileNames.has(name)),
    []
  );
});

test("no library uses proguard-android.txt, which Android Gradle Plugin 9 rejects", () => {
  assert.deepEqual(findFaults(/proguard-android\.txt/g), []);
});

test("no library uses jcenter(), which Gradle 9 removed", () => {
  assert.deepEqual(findFaults(/^\s*jcenter\(\)/gm), []);
});

test("no library dereferences Fresco's nullable underlyingBitmap", () => {
  assert.deepEqual(findFaults(/\.underlyingBitmap\./g), []);
});

test("every React Native class that a library imports exists", () => {
  const sources = [
    ...readSources(reactNativePaths.filter((path) => /\.(kt|java)$/.test(path))),
    ...librarySources
  ];
  const classNames = new Set(
    sources.flatMap(({ text }) => {
      const packageName = /^package ([\w.`]+)/m.exec(text)?.[1].replaceAll("`", "");
      return [...text.matchAll(/\b(?:class|interface|object|enum|typealias) ([A-Z]\w*)/g)].map(
        ([, name]) => `${packageName}.${name}`
      );
    })
  );
  // The build generates the viewmanagers package, BuildConfig and R.
  const isGenerated = (name) => /\.(viewmanagers\.\w+|BuildConfig|R)$/.test(name);

  const faults = findFaults(
    /^import (com\.facebook\.react[a-z\d.]*\.[A-Z]\w*)/gm,
    (name) => !classNames.has(name) && !isGenerated(name)
  );

  assert.deepEqual(faults, []);
});

test("every positional LayoutMetrics initializer lists the members of React Native's struct", () => {
  const header = readFileSync(
    reactNativePaths.find((path) => path.endsWith("core/LayoutMetrics.h")),
    "utf8"
  );
  const memberCount = header.match(/^ {2}\w+ \w+(\{.*\})?;$/gm).length;

  const faults = findFaults(
    /\bLayoutMetrics\{(\s*\w[^}]*)\}/g,
    (values) => values.split(",").length !== memberCount
  );

  assert.deepEqual(faults, []);
});

test("an iOS map marker is added under a new id each time, which keeps it visible after a style change", () => {
  const { text } = librarySources.find(({ path }) => path.endsWith("RNMBXMarkerView.swift"));

  const [, idExpression] = /annotationManager\.add\(annotationView, id: ([^,]+),/.exec(text);

  assert.match(idExpression, /UUID\(\)/);
});
