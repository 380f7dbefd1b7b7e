# Short cues that mean little alone and add up. ../words.yaml explains the notation and the weights.
concepts:
  legal_process:
    4: >-
      drop/press the? charges, withdraw/retract my statement/complaint, give a statement, on bail, injunction,
      social worker, police came/come, neighbours/neighbors called, keep evidence, as evidence, testify,
      got arrested, safeguarding, rape kit, morning after pill, get him arrested, get him in/into trouble
  submission:
    5: >-
      obedient, obedience, submissive, submit to, if i behave/obey/comply, be a better/good wife/girl so,
      know my place, do as/what i be told, do as/whatever he say/want, keep my head down, stay out of his way,
      not upset/anger/annoy him, keep the peace, make myself small, learn to behave, i be naughty, i be bad <end>,
      to make me listen/behave/obey/learn/stay/stop/shut, to shut me up, so i learn,
      for talking/answering/looking/wearing/burning/spilling/crying,
      because i talked/looked/wore/burnt/burned/spilled/answered/smiled, be gentler/gentle if i,
      stop if i ~ better/good/behave
  escalation:
    3: >-
      this time <end>, last time he, worse each/every time, getting more/worse, in front of the/our/my <child>,
      first time he, never done it/that before, went too far, go too far, go further, while i be pregnant/holding,
      will ~ stop <end>, he promised, he cried, blame me, swear he, he do it <end>
