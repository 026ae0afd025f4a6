import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../common/controls/Button.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {IconButton} from '../../common/controls/IconButton.js';
import {SearchField} from '../../common/controls/SearchField.js';
import {FilterChip} from '../../common/controls/Select.js';
import {EmptyState} from '../../common/display/EmptyState.js';
import {SectionLabel} from '../../common/display/SectionLabel.js';
import {Block} from '../../common/layout/Block.js';
import {List} from '../../common/layout/List.js';
import {selectPlaceOf, selectPlaceOptions} from '../../store/locations/selectors.js';
import {selectSortedMaterials} from '../../store/materials/selectors.js';
import {selectStashIndex} from '../../store/stash/selectors.js';
import {CATEGORY_LABELS, CATEGORY_OPTIONS} from '../../utils/materials/categories.js';
import {withHeadings} from '../../utils/materials/listOrder.js';
import {searchMaterials} from '../../utils/stash/search.js';
import {useOpen, useOpened} from '../navigation/listContext.js';
import {ListPage} from '../navigation/ListPage.js';
import {useAdd} from '../navigation/useAdd.js';
import {useCsvActions} from './csv/useCsvActions.js';
import {MaterialMenu} from './MaterialMenu.js';
import {MaterialRow} from './MaterialRow.js';

const NO_FILTERS = {query: '', placeId: null, category: null};

function useRows(materials, {query, placeId, category}) {
  const placeOf = useSelector(selectPlaceOf);
  const index = useSelector(state => (query.trim() ? selectStashIndex(state) : null));
  return useMemo(() => {
    const found = index && new Set(searchMaterials(index, query));
    const isShown = material =>
      (!found || found.has(material)) &&
      (!category || material.category === category) &&
      (!placeId || placeOf(material.locationId).id === placeId);
    return withHeadings(materials.filter(isShown));
  }, [materials, index, query, category, placeId, placeOf]);
}

export function MaterialListScreen() {
  const open = useOpen();
  const openedId = useOpened()?.params?.materialId;
  const add = useAdd('material', open);
  const {importCsv, exportCsv} = useCsvActions();
  const materials = useSelector(selectSortedMaterials);
  const places = useSelector(selectPlaceOptions);
  const placeOf = useSelector(selectPlaceOf);

  const [filters, setFilters] = useState(NO_FILTERS);
  const filterBy = name => value => setFilters({...filters, [name]: value});
  // The chosen place may have been deleted since.
  const placeId = places.find(({value}) => value === filters.placeId)?.value;
  const rows = useRows(materials, {...filters, placeId, query: useDeferredValue(filters.query)});

  const addHere = () => add({category: filters.category ?? undefined, locationId: placeId});
  const menu = [
    {icon: 'tray-arrow-down', label: 'Import CSV', onPress: importCsv},
    {icon: 'tray-arrow-up', label: 'Export CSV', onPress: exportCsv},
    {icon: 'dresser-outline', label: 'Locations', onPress: () => open('Locations')},
  ];

  const renderRow = ({item}) =>
    item.heading ? (
      <SectionLabel inset title={CATEGORY_LABELS[item.heading]} note={String(item.count)} />
    ) : (
      <MaterialRow
        material={item}
        placeName={placeOf(item.locationId).name}
        selected={item.id === openedId}
        onOpen={open}
      />
    );

  const empty = materials.length ? (
    <EmptyState icon="magnify" title="Nothing matches">
      <Button kind="secondary" label="Show everything" onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="dresser-outline"
      title="Your bench is empty"
      message="Add hooks, threads and feathers one at a time, or bring them in from a spreadsheet.">
      <Button icon="plus" label="Add a material" onPress={addHere} />
      <Button kind="secondary" label="Import a spreadsheet" onPress={importCsv} />
    </EmptyState>
  );

  return (
    <ListPage
      title="Materials"
      actions={
        <>
          <IconButton filled icon="plus" label="Add material" onPress={addHere} />
          <MaterialMenu choices={menu} />
        </>
      }>
      {materials.length ? (
        <Block tight>
          <SearchField
            label="Search materials"
            value={filters.query}
            onChangeText={filterBy('query')}
          />
          <ChipRow scrolls>
            <FilterChip
              label="Location"
              anyLabel="All places"
              options={places}
              value={placeId}
              onChange={filterBy('placeId')}
            />
            <FilterChip
              label="Category"
              anyLabel="All categories"
              options={CATEGORY_OPTIONS}
              value={filters.category}
              onChange={filterBy('category')}
            />
          </ChipRow>
        </Block>
      ) : null}
      <List data={rows} renderItem={renderRow} ListEmptyComponent={empty} />
    </ListPage>
  );
}
