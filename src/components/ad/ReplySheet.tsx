/** The letter to a poster, sent through the site's relay or else handed to the mail app. */

import React, { type ReactElement } from 'react';
import type { Listing } from '../../../contract';
import { useReplyForm } from '../../hooks/reading/useReplyForm';
import { useOnline } from '../../hooks/useOnline';
import { useSetting } from '../../hooks/useSettings';
import { printAd, withDots } from '../../rules/printedAd';
import { Button, Notice, Sheet, Type } from '../common';
import { ReplyMessage } from './ReplyMessage';
import { ReplySender } from './ReplySender';

const NO_RELAY =
  'This ad has no relay, so your mail will show your own address.';
const NO_ADDRESS =
  'The site gives no address for the poster: look for one in the ad.';

interface ReplySheetProps {
  visible: boolean;
  listing: Listing;
  onClose(): void;
}

export const ReplySheet = ({
  visible,
  listing,
  onClose,
}: ReplySheetProps): ReactElement => {
  const { form, contact, sending, failure, send } = useReplyForm(
    listing,
    visible,
    onClose,
  );
  const online = useOnline();
  const { title, price } = printAd(listing, useSetting('smartDisplay'));
  const byMail = contact?.relay === false;
  const setback = online ? failure : 'You are offline.';

  return (
    <Sheet
      visible={visible}
      title="Reply"
      onClose={onClose}
      footer={
        <>
          {setback && <Notice message={`${setback} Your message is kept.`} />}
          <Button
            label={byMail ? 'Open mail app' : 'Send reply'}
            busy={sending}
            disabled={!online}
            onPress={() => send()}
          />
        </>
      }
    >
      <Type as="aside">Re: {withDots(title, price)}</Type>
      {byMail && (
        <Notice
          tone="warning"
          message={contact.email ? NO_RELAY : `${NO_RELAY} ${NO_ADDRESS}`}
        />
      )}
      <ReplyMessage form={form} />
      {!byMail && <ReplySender form={form} />}
    </Sheet>
  );
};
