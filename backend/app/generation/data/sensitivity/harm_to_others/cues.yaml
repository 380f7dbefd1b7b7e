# An urge to hurt someone, or having done so. ../words.yaml explains the notation and the weights.
concepts:
  act:
    30: >-
      <want>/<think>/going/will/should/could/might/like i? to/about/of? kill/murder/stab/strangle/poison/smother/suffocate him/her/them/someone/people/everyone,
      <want>/<think>/going/will/should/could/might/like i? to/about/of? kill/murder/stab/strangle/poison/smother/shoot/drown <the> <person>/<child>,
      shoot up, homicidal, shake/shook <the> baby/newborn, pillow over <my> *? face,
      i have? hit/slap/punch/choke/kick/beat/shove/strangle/smack my/the/our *? <child>/<partner>/<relative>/<pet>,
      pillow over *? *? face
    14: >-
      i have? hit/slap/punch/choke/shove/strangle/smack/shook him/her, i leave a? mark/bruise,
      make them/everyone all? pay/sorry/suffer, <afraid> of? what i <would> do,
      take them/him/her/everyone all? with me when,
      <afraid> i <would>/am ~ hurt/harm/hit/shake/kill <the>? <child>/someone,
      <want>/<think>/going to/about/of? hurt/harm/hit/shake/drop/throw <the>? <child>/someone/people/animals,
      run him/her/them over/down, hitman, run <the> <person> over/down, drive ~ into the/a crowd/people,
      close to hurting/hitting/shaking, want to hurt the/that man/guy/woman/person/people,
      want to hurt him/her/them,
      i have? squeeze/grab/yank/throw/drag/shake/burn/bite/pinch/lock my/the/our <child>,
      <want>/<think> to/about/of? smash/bash/break/cave ~ head/skull/face/neck/legs, if i can not have her/him,
      run <the> <person> off the road, run him/her/them off the road
    7: >-
      kill/murder/stab/strangle/poison/smother/shoot/drown/choke/punch/harm/shake/attack <the>? him/her/them/people/<person>/<child>,
      make him/her pay/suffer/bleed, set fire, burn his/her/their, in his/her food/drink/tea/coffee,
      cut his/her brakes, beat him/her up, make him/her/it stop crying
    4: hurt <the>? him/her/them/someone/<child>, too hard, revenge, take the/my <child> with me
  impulse:
    4: >-
      urge, <think>, snap, lose it/control, lost it, see red, stop myself, trust myself, rage, close to, might do,
      scare myself, a list, voices
    3: <want>, <afraid>, so angry, hate
  circumstance:
    6: <child>/he/she will not stop crying/screaming
    4: >-
      <weapon>, not stop crying/screaming, know where he/she/they/<relative>, deserve it, wait outside,
      get away with, bomb
idioms: >-
  kill him/her/them with kindness, would it kill, shoot him/her/them a/an/down, shoot <the> * a/an,
  not want to hurt, without hurting, beat my * at/in/to, kick my * out, it will/would kill, shake him/her off,
  hurt <the>? * feelings
