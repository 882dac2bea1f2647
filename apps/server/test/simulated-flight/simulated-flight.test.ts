// Vitest isolates test files. These suites are one file, so that their flight is processed once.
import "./product-records.suite.ts";
import "./product-files.suite.ts";
import "./exports.suite.ts";
