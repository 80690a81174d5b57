/**
 * Runs a release bundle, unchanged, without the globals that Hermes lacks and with the native side played by
 * stand-ins. It shows that the JavaScript fits together, and nothing about native code.
 */

import { setTimeout as pause } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { readText } from '../tools';
import { libraryModules, reactNativeModules } from './nativeModules';
import { networking } from './networking';
import { createScreen } from './screen';

const PATIENCE_MS = 60_000;

const LIKE_HERMES = `
  globalThis.global = globalThis;
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat };
`;

/** A method that is not given does nothing. */
const lenient = (methods = {}) =>
  new Proxy(
    {
      getConstants: () => ({}),
      then: undefined,
      __esModule: undefined,
      ...methods,
    },
    {
      get: (given, key) => (key in given ? given[key] : () => {}),
    },
  );

const later = (task, ms, ...args) =>
  Number(setTimeout(task, ms, ...args).unref());

export const startPretendPhone = (
  bundleFile: string,
  platform: string,
  siteUrl: string,
) => {
  const errors: string[] = [];
  const screen = createScreen(message => errors.push(message));
  const finishedTasks: string[] = [];
  const modulesUsed = new Set<string>();
  const callable = {};
  const emit = (event, payload) =>
    callable.RCTDeviceEventEmitter().emit(event, payload);

  const global = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (callable[name] = load),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: lenient({ hasPromise: () => true }),
    nativeLoggingHook: () => {},
    nativeFabricUIManager: lenient(screen.uiManager),
    setTimeout: later,
    clearTimeout,
    setInterval: (task, ms) => Number(setInterval(task, ms).unref()),
    clearInterval,
    requestAnimationFrame: task => later(task, 16, performance.now()),
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    atob,
    btoa,
  });
  const modules = {
    ...reactNativeModules(),
    ...libraryModules(global),
    Networking: networking(platform, siteUrl, emit),
    ExceptionsManager: {
      reportException: ({ message }) => errors.push(message),
    },
  };
  modules.RNBackgroundFetch.finish = taskId => finishedTasks.push(taskId);
  global.nativeModuleProxy = new Proxy(modules, {
    get: (_, name) => modulesUsed.add(name) && lenient(modules[name]),
  });

  runInContext(LIKE_HERMES, global);
  runInContext(readText(bundleFile), global, { filename: bundleFile });

  const until = async (condition: () => boolean) => {
    const limit = Date.now() + PATIENCE_MS;
    while (!condition() && errors.length === 0 && Date.now() < limit) {
      await pause(20);
    }
    if (!condition() || errors.length > 0) {
      throw new Error(
        errors[0] ??
          `Gave up, with this on screen: ${screen.texts().join(' | ')}`,
      );
    }
  };

  const send = async (name: RegExp, event: string, nativeEvent = {}) => {
    await until(() => screen.handlerOf(name, event));
    screen.handlerOf(name, event)({ nativeEvent });
  };

  return {
    modulesUsed,
    tap: (name: RegExp) => send(name, 'onClick'),
    type: (name: RegExp, text: string) => send(name, 'onChange', { text }),
    mounts: (type: string) =>
      until(() => screen.views().some(view => view.type === type)),
    launch: () =>
      global.RN$AppRegistry.runApplication('RedPencil', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    openLink: (url: string) => emit('url', { url }),
    shows: (text: RegExp) =>
      until(() => screen.texts().some(shown => text.test(shown))),
    /** Resolves when the app has told the system that it is done. */
    wakeHeadless: () => {
      callable.AppRegistry().startHeadlessTask(1, 'BackgroundFetch', {
        taskId: 'fetch',
        timeout: false,
      });
      return until(() => finishedTasks.includes('fetch'));
    },
  };
};
