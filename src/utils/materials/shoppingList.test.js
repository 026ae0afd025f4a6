import {aMaterial} from '../../../test/builders.js';
import {shoppingList} from './shoppingList.js';

test('only what has run out in every place is listed', () => {
  const gone = aMaterial({colour: 'Red', quantity: 0});
  const materials = [gone, aMaterial({quantity: 0}), aMaterial({quantity: 1, locationId: 'kit'})];
  expect(shoppingList(materials, []).runOut.map(item => item.materials)).toEqual([[gone]]);
});

test('a pattern’s need for something that ran out is listed once, with that material', () => {
  const thread = aMaterial({quantity: 0});
  const hook = aMaterial({category: 'hook', hookId: 'tiemco-100', size: '#20', quantity: 0});
  const needs = [
    {materialId: thread.id, patternNames: ['Adams']},
    {hookId: 'tiemco-100', hookSize: '20', patternNames: ['Usual']},
    {hookId: 'tiemco-100', hookSize: '22', patternNames: ['Trico']},
  ];
  const list = shoppingList([thread, hook], needs);
  expect(list.runOut.map(item => item.patternNames)).toEqual([['Adams'], ['Usual']]);
  expect(list.needs).toEqual([needs[2]]);
});
