import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Passage } from '@/components/text/Passage';
import { ListGroup, ListRow, ScrollScreen, Section } from '@/components/ui';

const RECURRING_PHRASES = [
  ['The way opens', 'Things get through without obstruction.'],
  ['Holding steady', 'Staying firm on the course you are on.'],
  ['It pays', 'The step suits the moment.'],
  ['No fault', 'Nothing to reproach, often because a mistake is put right.'],
  ['Danger', 'A risk, which can still turn out well.'],
  ['Ford the big river', 'Take a large step that is hard to undo.'],
  ['A person of character', 'Anyone trying to act well.'],
];

export function AboutTextScreen(): ReactElement {
  return (
    <ScrollScreen leadingButton="back" largeTitle="About the text">
      <Passage
        label="The book"
        text="The I Ching, or Book of Changes, took shape in China nearly three thousand years ago. Each of its 64 hexagrams has a judgement and a saying for every line. The images come from a later commentary."
      />
      <Passage
        label="This English"
        text="The English was written for Sixfold by a language model, from the received Chinese text, and checked against it in a separate pass by a model. No scholar has reviewed it. Many passages can be read in more than one way, so it is worth comparing a published translation."
      />
      <Passage
        label="The explanations"
        text="The smaller text under a passage is not part of the classic. It offers one way to see the image in ordinary life, and predicts nothing."
      />
      <ListGroup>
        <ListRow title="Read the 64 hexagrams" onPress={() => router.dismissTo('/hexagrams')} />
      </ListGroup>
      <Section
        title="Phrases that recur"
        footnote="Set in Source Serif 4 and a subset of LXGW WenKai, both under the SIL Open Font License."
      >
        <ListGroup>
          {RECURRING_PHRASES.map(([phrase, meaning]) => (
            <ListRow key={phrase} title={phrase} subtitle={meaning} />
          ))}
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
