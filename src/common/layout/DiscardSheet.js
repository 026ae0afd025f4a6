import {ConfirmSheet} from './ConfirmSheet.js';

export const DiscardSheet = ({onKeep, onDiscard}) => (
  <ConfirmSheet
    title="Discard your changes?"
    cancelLabel="Keep editing"
    confirmLabel="Discard"
    onCancel={onKeep}
    onConfirm={onDiscard}
  />
);
