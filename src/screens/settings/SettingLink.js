import {Icon} from '../../common/display/Icon.js';
import {Text} from '../../common/display/Text.js';
import {Row} from '../../common/layout/Row.js';
import {useOpen, useOpened} from '../navigation/listContext.js';

/** A row of Settings that opens `screen`. Children are further lines; `footer` holds buttons. */
export function SettingLink({screen, icon, title, detail, footer, children}) {
  const open = useOpen();
  const opened = useOpened();
  return (
    <Row
      selected={opened?.name === screen}
      leading={<Icon name={icon} tone="action" />}
      footer={footer}
      onPress={() => open(screen)}>
      <Text bold>{title}</Text>
      {detail ? (
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
