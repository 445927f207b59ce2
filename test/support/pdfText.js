import { execFileSync } from "node:child_process";

/** A PDF's text on one line, read by Poppler. Hindi comes out in visual order, so look only for words without "ि" or "र्". */
export const pdfText = (pdf) =>
  execFileSync("pdftotext", ["-raw", "-", "-"], { input: pdf, encoding: "utf8" }).replace(/\s+/g, " ");
