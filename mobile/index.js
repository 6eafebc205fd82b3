import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { handleBackground } from './src/background';

handleBackground();
AppRegistry.registerComponent(name, () => App);
