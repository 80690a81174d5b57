/** The colophon: version, publisher and credits. */

import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { type ReactElement } from 'react';
import {
  Dateline,
  MenuRow,
  Page,
  PageBody,
  PageHead,
  Section,
  Type,
} from '../components/common';
import { Credits } from '../components/settings/Credits';
import { useHandoff } from '../hooks/useHandoff';
import { useServices } from '../hooks/useServices';

export const AboutScreen = (): ReactElement => {
  const { appVersion, publisher } = useServices().environment;
  const { name, contactEmail, termsUrl, privacyUrl } = publisher;
  const { openLink, writeTo } = useHandoff();

  return (
    <Page>
      <PageHead title="About" />
      <PageBody>
        <Dateline left="Red Pencil" right={`Version ${appVersion}`} />
        <Type>
          The classifieds, printed as a newspaper. Circle an ad to keep it, and
          draw a Z to cross it off.
          {name ? ` Published by ${name}.` : null}
        </Type>
        {contactEmail || termsUrl || privacyUrl ? (
          <Section title="The publisher">
            {contactEmail ? (
              <MenuRow
                icon={Mail}
                label="Write to us"
                detail={contactEmail}
                onPress={() =>
                  writeTo(contactEmail, `Red Pencil ${appVersion}`)
                }
              />
            ) : null}
            {termsUrl ? (
              <MenuRow
                role="link"
                icon={FileText}
                label="Terms of use"
                onPress={() => openLink(termsUrl)}
              />
            ) : null}
            {privacyUrl ? (
              <MenuRow
                role="link"
                icon={ShieldCheck}
                label="Privacy policy"
                onPress={() => openLink(privacyUrl)}
              />
            ) : null}
          </Section>
        ) : null}
        <Credits />
      </PageBody>
    </Page>
  );
};
