/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.png' {
  const asset: import('react-native').ImageSourcePropType;
  export default asset;
}

declare module '*.woff2' {
  const asset: string;
  export default asset;
}

// The package's own declaration file is empty.
declare module 'nativewind/preset' {
  const preset: import('tailwindcss').Config;
  export default preset;
}
