interface Window {
  /** Set by an end-to-end test, each of which has its own server. */
  testApiUrl?: string;
  /** Lets an end-to-end test control the fakes. */
  preview?: {
    hardware: import('@campus/mobile/test/fakes/fake-hardware').FakeHardware;
    runtime: import('@campus/mobile/src/runtime/app-runtime').AppRuntime;
  };
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
