type NativeLibrary = {
  name: string;
  licence: string | null;
  /** Matches the dependencies, as Gradle files and podspecs name them, that are or contain this library. */
  declaredAs: RegExp;
  /** In `assets/notices`. Each is the text that the project publishes; those inside PDFium are from pdfium-binaries. */
  files: string[];
};

const PDFIUM = /^io\.legere:pdfiumandroid$/;
const HERMES = /^hermes-engine$/;

const library = (
  name: string,
  licence: string | null,
  declaredAs: RegExp,
  ...files: string[]
): NativeLibrary => ({ name, licence, declaredAs, files });

const apache = (name: string, declaredAs: RegExp, ...files: string[]) =>
  library(name, 'Apache-2.0', declaredAs, ...files, 'apache-2.0');

/** What only Gradle or CocoaPods fetch, so that no licence file is installed with it. */
const LIBRARIES = [
  apache('Abseil', PDFIUM),
  apache('AndroidPdfViewer', /:AndroidPdfViewer$/, 'android-pdf-viewer'),
  apache('AndroidX', /^androidx\./),
  apache('Apache Commons Lang', /:commons-lang3$/, 'commons-lang'),
  apache('EventBus', /^org\.greenrobot:eventbus$/),
  apache('fbjni', /:fbjni$/),
  apache('Folly', /^RCT-Folly$/),
  apache('Gson', /:gson$/),
  apache('Guava', /:guava$/),
  apache('javax.inject', /^javax\.inject:/),
  apache('JSR 305 annotations', /:jsr305$/),
  apache('Kermit', /:shared-storage-android$/),
  apache('Kotlin and its coroutines', /^org\.jetbrains\.kotlinx?:/),
  apache('Material Components', /^com\.google\.android\.material:/),
  apache('OkHttp and Okio', /^com\.squareup\.(okhttp3|okio):/),
  apache('PdfiumAndroidKt', PDFIUM, 'pdfium-android'),
  apache('SoLoader', /:soloader$/),
  library('Anti-Grain Geometry', null, PDFIUM, 'agg'),
  library('Boost', 'BSL-1.0', /^boost$/, 'boost'),
  library(
    'double-conversion',
    'BSD-3-Clause',
    /^DoubleConversion$/,
    'double-conversion',
  ),
  library('dtoa', null, HERMES, 'dtoa'),
  library('fast_float', 'MIT', /^fast_float$/, 'fast_float'),
  library('fmt', 'MIT', /^fmt$/, 'fmt'),
  library('FreeType', 'FTL', PDFIUM, 'freetype'),
  library('Fresco', 'MIT', /^com\.facebook\.fresco:/, 'fresco'),
  library('glog', 'BSD-3-Clause', /^glog$/, 'glog'),
  library('Hermes', 'MIT', HERMES, 'hermes'),
  library('ICU', 'Unicode-3.0', PDFIUM, 'icu'),
  library('Infer annotations', 'MIT', /:infer-annotation$/, 'infer'),
  library('libjpeg-turbo', 'IJG AND BSD-3-Clause', PDFIUM, 'libjpeg-turbo'),
  library('libpng', 'libpng-2.0', PDFIUM, 'libpng'),
  library('LibTIFF', 'libtiff', PDFIUM, 'libtiff'),
  library('Little CMS', 'MIT', PDFIUM, 'lcms'),
  library('LLVM', 'Apache-2.0 WITH LLVM-exception', HERMES, 'llvm'),
  library('OpenJPEG', 'BSD-2-Clause', PDFIUM, 'openjpeg'),
  library('PDFium', 'BSD-3-Clause', PDFIUM, 'pdfium'),
  library(
    'Sentry for Android',
    'MIT',
    /^io\.sentry:/,
    'sentry-java',
    'sentry-native',
    'sentry-java-third-party',
  ),
  library(
    'Sentry for iOS',
    'MIT',
    /^Sentry$/,
    'sentry-cocoa',
    'sentry-cocoa-third-party',
  ),
  library('simdutf', 'MIT', PDFIUM, 'simdutf'),
  library('SocketRocket', 'BSD-3-Clause', /^SocketRocket$/, 'socketrocket'),
  library('Yoga', 'MIT', /^(Yoga$|com\.facebook\.yoga:)/, 'yoga'),
  library('zlib', 'Zlib', PDFIUM, 'zlib'),
];

/** Parts of npm packages, whose own notices cover them. */
const PART_OF_A_PACKAGE =
  /^(React|RCT[A-Z]|FBLazyVector$|com\.facebook\.react:|react-native-|(RN)?NotifeeCore$|app\.notifee:|SharedAsyncStorage$)/;

/** Excluded in `android/build.gradle`, or behind an option that the app does not set. */
const NOT_BUILT =
  /^(com\.android\.installreferrer:|com\.google\.(firebase|android\.gms):|RNWorklets$)/;

/** Throws unless the table above and the `declared` dependencies agree. */
export function nativeLibraries(declared: string[]): NativeLibrary[] {
  const known = LIBRARIES.map(({ declaredAs }) => declaredAs).concat(
    PART_OF_A_PACKAGE,
    NOT_BUILT,
  );
  const problems = [
    ...declared
      .filter(name => !known.some(pattern => pattern.test(name)))
      .map(name => `${name} has no notice`),
    ...LIBRARIES.filter(
      ({ declaredAs }) => !declared.some(name => declaredAs.test(name)),
    ).map(({ name }) => `${name} is no longer a dependency`),
  ];
  if (problems.length > 0) {
    throw new Error(
      `In scripts/licences/nativeLibraries.ts: ${problems.join('; ')}`,
    );
  }
  return LIBRARIES;
}
