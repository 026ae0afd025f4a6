import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import app from '../app.json';
import bold from '../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf?url';
import regular from '../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf?url';
import '../index.js';
import {fonts} from '../src/theme/typography.js';
import {fillBench} from './fillBench.js';

// As on a phone, this takes tabs that are not showing out of the keyboard's reach.
enableScreens();

const faces = {MaterialDesignIcons: icons, [fonts.regular]: regular, [fonts.bold]: bold};
const loadFace = async ([family, url]) =>
  document.fonts.add(await new FontFace(family, `url(${url})`).load());

await Promise.all([...Object.entries(faces).map(loadFace), fillBench()]);
AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
