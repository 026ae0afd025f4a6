import {AppRegistry} from 'react-native';
import 'react-native-get-random-values';
import './src/api/device/textDecoder.js';
import {App} from './App.js';
import app from './app.json';

AppRegistry.registerComponent(app.name, () => App);
