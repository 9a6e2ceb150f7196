// Types for the deep imports that keep class-validator at 5 KB in the app instead of 125.
declare module 'class-validator/cjs/*' {
  export * from 'class-validator';
}
