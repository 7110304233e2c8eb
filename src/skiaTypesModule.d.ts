declare module '@shopify/react-native-skia/lib/module/skia/types' {
  export * from '@shopify/react-native-skia';
}
