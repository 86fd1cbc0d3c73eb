// A phone with no phone: an exported bundle in a bare JavaScript context, over a stand-in for all that is native.
import vm from 'node:vm';
import { expoGlobal } from './expo-modules';
import { createLoop, type Loop } from './loop';
import { reactNativeModules } from './react-native-modules';
import { createViews, ROOT_TAG, type Views } from './views';

/** What outlasts a launch: the databases' folder, and the keychain with the stored preferences. */
export type Storage = { folder: string; kept: Map<string, string> };
export type Setting = Storage & { platform: 'ios' | 'android'; serverUrl: string };
export type Host = Setting & { loop: Loop; views: Views; globals; emit; fault; natively; onStop; shared: object[] };

/** What Node has and Hermes has not. */
const LIKE_HERMES = `
  delete globalThis.console;
  delete globalThis.FinalizationRegistry;
  delete globalThis.WebAssembly;
  delete Array.prototype.toSorted;
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];`;

export type Device = ReturnType<typeof launch>;

export function launch(bundle: vm.Script, setting: Setting) {
  const faults: string[] = [];
  const fault = (error) => void faults.push(String(error?.stack ?? error));
  const [shared, databases] = [[], []];

  /** Milliseconds of this thread that a phone would spend elsewhere. */
  const spent = { views: 0, sqlite: 0 };
  let isNative = false;
  function natively(work, kind = 'views') {
    if (isNative) return work();
    const start = performance.now();
    isNative = true;
    try {
      return work();
    } finally {
      isNative = false;
      spent[kind] += performance.now() - start;
    }
  }

  const globals = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const loop = createLoop(fault);
  const views = createViews(loop, natively);
  const emit = (name, body) => loop.later(() => globals.__rctDeviceEventEmitter.emit(name, body));
  const host = { ...setting, loop, views, globals, emit, fault, natively, shared, onStop: (db) => databases.push(db) };

  vm.runInContext(LIKE_HERMES, globals);
  Object.assign(globals, loop.globals, {
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (text, level) => level >= 2 && fault(text),
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: reactNativeModules(host),
    expo: expoGlobal(host),
  });
  loop.later(() => {
    bundle.runInContext(globals);
    globals.RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, initialProps: {}, fabric: true }, 1);
  });

  function stop() {
    loop.stop();
    databases.forEach((db) => db.close());
  }
  return { loop, views, emit, faults, shared, spent, natively, stop };
}
