// The checks of ios/ and android/ that need neither platform's SDK.
// Node runs it with --liftoff-only, because optimizing the Swift grammar's
// WebAssembly exhausts its memory.
import { checkAutolinking, checkReleasePermissions } from './checkLibraries';
import { checkModules } from './checkModules';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';

/** Each returns its problems. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  'Swift, Kotlin and XML files parse': checkSyntax,
  'Both platforms implement each generated method': checkModules,
  'The Xcode target has each source, resource and font': checkXcodeProject,
  'Autolinking resolves each native library': checkAutolinking,
  "The Android release drops the libraries' permissions":
    checkReleasePermissions,
};

async function runChecks(): Promise<void> {
  for (const [description, check] of Object.entries(CHECKS)) {
    const problems = await check();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${description}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

runChecks();
