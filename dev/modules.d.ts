declare module '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb' {
  export * from '@shopify/react-native-skia/lib/typescript/src/web/LoadSkiaWeb';
}

declare module '@shopify/react-native-skia/lib/module/skia/web' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}

declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkSurface';
}

declare module 'libheif-js/libheif-wasm/libheif-bundle.mjs' {
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    display(
      target: ImageData,
      onDone: (result: ImageData | null) => void,
    ): void;
    free(): void;
  }
  interface Libheif {
    HeifDecoder: new () => {decode(bytes: Uint8Array): HeifImage[]};
  }
  export default function createLibheif(): Libheif | Promise<Libheif>;
}
