import {useState} from 'react';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {Button} from '../../../common/controls/Button.js';
import {Field} from '../../../common/controls/Field.js';
import {Labelled} from '../../../common/controls/Labelled.js';
import {Text} from '../../../common/display/Text.js';
import {sizes, space} from '../../../theme/spacing.js';
import {themedStyles} from '../../../theme/useTheme.js';
import {CODE_LENGTH, readAddress} from '../../../utils/peer/invitation.js';

export function TypeCode({onJoin}) {
  const styles = useStyles();
  const [code, setCode] = useState('');
  const [typedAddress, setTypedAddress] = useState('');
  const [errors, setErrors] = useState({});

  const join = () => {
    const address = readAddress(typedAddress);
    if (code.length < CODE_LENGTH) setErrors({code: `Enter all ${CODE_LENGTH} digits`});
    else if (typedAddress.trim() && !address)
      setErrors({address: 'Copy it as it is shown, such as 192.168.1.20:50123'});
    else onJoin({address, code});
  };

  const renderCell = ({index, symbol, isFocused}) => (
    <View key={index} style={[styles.cell, isFocused && styles.focused]}>
      <Text variant="title">{symbol || ' '}</Text>
    </View>
  );

  return (
    <>
      <Labelled label="Pairing code" error={errors.code}>
        <CodeField
          aria-label="Pairing code"
          autoFocus
          inputMode="numeric"
          cellCount={CODE_LENGTH}
          value={code}
          rootStyle={styles.cells}
          textInputStyle={styles.unseen}
          renderCell={renderCell}
          onChangeText={text => setCode(text.replace(/\D/g, ''))}
        />
      </Labelled>
      <Field
        label="Address"
        hint="Only if the other device is not found by itself"
        autoCapitalize="none"
        autoCorrect={false}
        value={typedAddress}
        error={errors.address}
        onChangeText={setTypedAddress}
      />
      <Button label="Pair" onPress={join} />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  cells: {gap: space.xs, maxWidth: 360},
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  unseen: {color: 'transparent'}, // The cells show what is typed.
  focused: {borderColor: palette.copper},
}));
