import {useSelector} from 'react-redux';
import {Chip} from '../../common/controls/Chip.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {selectStashIndex} from '../../store/stash/selectors.js';
import {materialLabel} from '../../utils/materials/describe.js';
import {suggestMaterials} from '../../utils/stash/search.js';

/** The nearest materials in stock to a free-text line, each linked with one tap. */
export function LinkSuggestions({text, limit, onLink}) {
  const items = suggestMaterials(useSelector(selectStashIndex), text, limit);
  return (
    <ChipRow>
      {items.map(({key, materials: [material]}) => (
        <Chip
          key={key}
          icon="link-variant"
          label={`Use ${materialLabel(material)}`}
          onPress={() => onLink(material)}
        />
      ))}
    </ChipRow>
  );
}
