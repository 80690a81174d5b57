/** Asks what is wrong with an ad and tells the site. */

import React, { type ReactElement, useState } from 'react';
import type { ReportReason } from '../../../contract/site';
import { useReport } from '../../hooks/reading/useReport';
import { Button, ChoiceChips, Notice, Sheet } from '../common';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'scam', label: 'Scam' },
  { value: 'spam', label: 'Spam' },
  { value: 'prohibited', label: 'Prohibited item' },
  { value: 'miscategorized', label: 'Wrong category' },
  { value: 'offensive', label: 'Offensive' },
];

interface ReportSheetProps {
  visible: boolean;
  listingId: string;
  onClose(): void;
}

export const ReportSheet = ({
  visible,
  listingId,
  onClose,
}: ReportSheetProps): ReactElement => {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { send, sending, failure } = useReport(listingId, onClose);
  return (
    <Sheet
      visible={visible}
      title="Report this ad"
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          busy={sending}
          onPress={() => reason && send(reason)}
        />
      }
    >
      <ChoiceChips
        label="What is wrong with it?"
        choices={REASONS}
        value={reason}
        onChange={setReason}
      />
      {failure && <Notice message={failure} />}
    </Sheet>
  );
};
