import { AppRegistry, InteractionManager } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';

// Without a deadline a list draws its next rows when the browser is idle, which Chromium can put
// off for two seconds after a scroll.
const ONE_FRAME = 16;
InteractionManager.setDeadline(ONE_FRAME);

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// After the load, so that the worker copies files that the browser already has. Plain http has no
// workers, and the app runs without one.
addEventListener('load', () =>
  Promise.allSettled([navigator.serviceWorker?.register(`${import.meta.env.BASE_URL}worker.js`)]),
);
