type NativeLibrary = {
  name: string;
  /** SPDX ids joined by " AND ", or null where SPDX has none. */
  licence: string | null;
  /** Matches the dependencies, as Gradle files and podspecs name them, that are or contain this library. */
  declaredAs: RegExp;
  /** Left out where the licence's text names the holder, or asks for none. */
  copyright?: string;
};

const PDFIUM = /^io\.legere:pdfiumandroid$/;
const HERMES = /^hermes-engine$/;
const META = 'Meta Platforms, Inc. and affiliates';
const FACEBOOK = 'Facebook, Inc. and its affiliates';

const library = (
  name: string,
  licence: string | null,
  declaredAs: RegExp,
  copyright?: string,
): NativeLibrary => ({ name, licence, declaredAs, copyright });

const apache = (name: string, declaredAs: RegExp, copyright?: string) =>
  library(name, 'Apache-2.0', declaredAs, copyright);

/** What only Gradle or CocoaPods fetch, so that no licence file is installed with it. */
const LIBRARIES = [
  apache('Abseil', PDFIUM),
  apache('AndroidPdfViewer', /:AndroidPdfViewer$/, 'Bartosz Schiller'),
  apache('AndroidX', /^androidx\./),
  apache(
    'Apache Commons Lang',
    /:commons-lang3$/,
    'The Apache Software Foundation',
  ),
  apache('EventBus', /^org\.greenrobot:eventbus$/),
  apache('fbjni', /:fbjni$/),
  apache('Folly', /^RCT-Folly$/),
  apache('Gson', /:gson$/),
  apache('Guava', /:guava$/),
  apache('javax.inject', /^javax\.inject:/),
  apache('JSR 305 annotations', /:jsr305$/),
  apache('Kermit', /:shared-storage-android$/),
  apache('Kotlin and its coroutines', /^org\.jetbrains\.kotlinx?:/),
  apache('LLVM', HERMES),
  apache('Material Components', /^com\.google\.android\.material:/),
  apache('OkHttp and Okio', /^com\.squareup\.(okhttp3|okio):/),
  apache(
    'PdfiumAndroidKt',
    PDFIUM,
    'Bekket McClane, Bartosz Schiller and John Gray',
  ),
  apache('SoLoader', /:soloader$/),
  library('Anti-Grain Geometry', null, PDFIUM, '2002-2005 Maxim Shemanarev'),
  library('Boost', 'BSL-1.0', /^boost$/),
  library(
    'double-conversion',
    'BSD-3-Clause',
    /^DoubleConversion$/,
    '2006-2011, the V8 project authors',
  ),
  library('dtoa', 'dtoa', HERMES),
  library('fast_float', 'MIT', /^fast_float$/, '2021 The fast_float authors'),
  library('fmt', 'MIT', /^fmt$/, 'Victor Zverovich and {fmt} contributors'),
  library('FreeType', 'FTL', PDFIUM, 'The FreeType Project'),
  library('Fresco', 'MIT', /^com\.facebook\.fresco:/, META),
  library('glog', 'BSD-3-Clause', /^glog$/, 'Google Inc.'),
  library('Hermes', 'MIT', HERMES, META),
  library('ICU', 'Unicode-3.0', PDFIUM),
  library('Infer annotations', 'MIT', /:infer-annotation$/, FACEBOOK),
  library(
    'libjpeg-turbo',
    'IJG AND BSD-3-Clause',
    PDFIUM,
    'D. R. Commander and Viktor Szathmáry. Based in part on the work of the Independent JPEG Group',
  ),
  library('libpng', 'libpng-2.0', PDFIUM),
  library('LibTIFF', 'libtiff', PDFIUM),
  library('Little CMS', 'MIT', PDFIUM, 'Marti Maria Saguer'),
  library('OpenJPEG', 'BSD-2-Clause', PDFIUM, 'The OpenJPEG authors'),
  library('PDFium', 'BSD-3-Clause', PDFIUM, '2014 The PDFium Authors'),
  library(
    'Sentry for Android',
    'MIT',
    /^io\.sentry:/,
    '2019 Sentry, and 2015 Salomon BRYS',
  ),
  library(
    'Sentry for iOS',
    'MIT',
    /^Sentry$/,
    '2015 Sentry, and 2012 Karl Stenerud',
  ),
  library('simdutf', 'MIT', PDFIUM, '2021 The simdutf authors'),
  library('SocketRocket', 'BSD-3-Clause', /^SocketRocket$/, FACEBOOK),
  library('Yoga', 'MIT', /^(Yoga$|com\.facebook\.yoga:)/, FACEBOOK),
  library('zlib', 'Zlib', PDFIUM, 'Jean-loup Gailly and Mark Adler'),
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
