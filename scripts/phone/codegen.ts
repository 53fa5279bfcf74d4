import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { androidLibraries, linkedLibraries } from './autolinking';
import {
  type Checks,
  readJson,
  readText,
  runNode,
  runReactNative,
} from './project';

type CodegenConfig = {
  name: string;
  jsSrcsDir: string;
  includesGeneratedCode?: boolean;
};

const codegenConfigOf = (root: string) =>
  readJson<{ codegenConfig?: CodegenConfig }>(`${root}/package.json`)
    .codegenConfig;

export const CODEGEN_CHECKS: Checks = {
  // Runs the two scripts that Gradle runs. `react-native codegen` would skip quick-sqlite,
  // which asks for code generation in its Gradle file only.
  'codegen: Android has a CMake target for each library that asks for one'(
    outDir,
  ) {
    let generated = 0;
    for (const { root, libraryName } of androidLibraries()) {
      const config = codegenConfigOf(root);
      if (!libraryName || config?.includesGeneratedCode) {
        continue;
      }
      const output = join(outDir, 'codegen-android', libraryName);
      const schema = join(output, 'schema.json');
      mkdirSync(output, { recursive: true });
      runNode(
        '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
        ['--platform=android', schema, join(root, config?.jsSrcsDir ?? 'src')],
      );
      runNode('react-native/scripts/generate-specs-cli.js', [
        '--platform=android',
        `--schemaPath=${schema}`,
        `--outputDir=${output}`,
        `--libraryName=${config?.name ?? libraryName}`,
      ]);
      // Autolinking's generated C++ names these two.
      assert.ok(
        readText(`${output}/jni/CMakeLists.txt`).includes(
          `react_codegen_${libraryName}`,
        ) &&
          readText(`${output}/jni/${libraryName}.h`).includes(
            `${libraryName}_ModuleProvider`,
          ),
        `${libraryName} is generated under another name`,
      );
      generated += 1;
    }
    return `${generated} libraries`;
  },

  'codegen: iOS has specs for each library that asks for them'(outDir) {
    const output = join(outDir, 'codegen-ios');
    runReactNative(['codegen', '--platform=ios', `--outputPath=${output}`]);
    const files = readdirSync(output, { recursive: true, encoding: 'utf8' });
    const expected = linkedLibraries()
      .flatMap(({ root }) => codegenConfigOf(root) ?? [])
      .filter(config => !config.includesGeneratedCode)
      .map(config => config.name);
    assert.deepEqual(
      expected.filter(name => !files.some(file => file.includes(`/${name}/`))),
      [],
    );
    return `${expected.length} libraries`;
  },
};
