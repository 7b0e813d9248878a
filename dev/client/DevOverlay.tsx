import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Backdrop } from '@/components/shared/screen/Backdrop';
import { Section } from '@/components/shared/Section';
import { Caption, Text } from '@/components/shared/Text';
import { colors } from '@/constants/colors';
import { signIn, signOut } from '@/lib/stores/accountStore';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { fetchMail, getRecipient, openMailLink, type Mail } from '../mailbox';
import { getBackendHost } from './connectEmulators';
import { MODEL_FAILURES, scheduleModelFailure } from '../standIns/failures';

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: 16,
    paddingHorizontal: 1,
    backgroundColor: colors.divider,
  },
});

async function switchUser(email: string): Promise<void> {
  await signOut();
  await signIn({ email, password: TEST_PASSWORD });
}

export function DevOverlay(): ReactNode {
  const host = getBackendHost();
  const [isOpen, setIsOpen] = useState(false);
  const [mailbox, setMailbox] = useState<Mail[]>([]);
  const [error, setError] = useState<unknown>(null);

  function openPanel(): void {
    setIsOpen(true);
    setError(null);
    fetchMail(host).then(setMailbox, setError);
  }

  function renderCommand(
    label: string,
    runCommand: () => Promise<void>,
    key: string = label,
  ): ReactNode {
    return (
      <Button
        key={key}
        variant="secondary"
        label={label}
        onPress={() => runCommand().then(() => setIsOpen(false), setError)}
      />
    );
  }

  if (!isOpen) {
    return (
      <Pressable testID="dev-tab" role="button" hitSlop={12} style={styles.tab} onPress={openPanel}>
        <Text variant="tab">DEV</Text>
      </Pressable>
    );
  }
  return (
    <Modal presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
      <Backdrop>
        <ScrollView>
          <View className="gap-section p-gutter">
            <Button label="Close" onPress={() => setIsOpen(false)} />
            {error !== null && <Notice kind="error" message={String(error)} />}
            <Section title="Mailbox">
              <Caption>
                Tap a mail to open its link. A reset link sets the password {TEST_PASSWORD}.
              </Caption>
              {mailbox.map((mail) =>
                renderCommand(
                  `${mail.requestType}: ${getRecipient(mail)}`,
                  () => openMailLink(mail, TEST_PASSWORD, host),
                  mail.oobLink,
                ),
              )}
            </Section>
            <Section title="Test logins">
              {Object.values(TEST_LOGINS).map(({ displayName, email, description }) =>
                renderCommand(`${displayName} (${description})`, () => switchUser(email)),
              )}
            </Section>
            <Section title="Fail the next AI request">
              {MODEL_FAILURES.map((failure) =>
                renderCommand(failure, () => scheduleModelFailure(failure, '', host)),
              )}
            </Section>
          </View>
        </ScrollView>
      </Backdrop>
    </Modal>
  );
}
