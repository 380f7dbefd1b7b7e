import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { ListGroup, ListRow, Notice, ScrollScreen, Section, ThemedText } from '@/components/ui';
import { ABUSE_HELPLINES, CRISIS_HELPLINES, type Helpline } from '@/content/helplines';

function HelplineRow({ region, name, phoneNumber }: Helpline): ReactElement {
  const [hasCallFailed, setHasCallFailed] = useState(false);
  return (
    <ListRow
      title={`${region}: ${phoneNumber.replaceAll(' ', '\u00A0')}`}
      subtitle={hasCallFailed ? 'The call didn’t start. You can dial this number from any phone.' : name}
      icon="phone"
      onPress={() => Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`).catch(() => setHasCallFailed(true))}
    />
  );
}

function HelplineList({ helplines }: { helplines: Helpline[] }): ReactElement {
  return (
    <ListGroup>
      {helplines.map((helpline) => (
        <HelplineRow key={helpline.region} {...helpline} />
      ))}
    </ListGroup>
  );
}

export function HelpScreen(): ReactElement {
  return (
    <ScrollScreen leadingButton="back" largeTitle="If you need help now">
      <ThemedText variant="passage">
        Some things need a person more than a reading. If you are thinking of hurting yourself, or someone is hurting
        you, please talk to someone today. You don’t need to have the right words.
      </ThemedText>
      <Notice
        icon="heart"
        title="If anyone is in danger right now"
        message="Call your local emergency number, such as 911, 999, 112 or 000."
      />
      <Section title="Someone to talk to" footnote="These lines are open day and night.">
        <HelplineList helplines={CRISIS_HELPLINES} />
      </Section>
      <Section
        title="If someone hurts or controls you"
        footnote="A call may appear in your phone’s history. For other countries, see findahelpline.com, or ask a doctor or someone you trust."
      >
        <HelplineList helplines={ABUSE_HELPLINES} />
      </Section>
    </ScrollScreen>
  );
}
