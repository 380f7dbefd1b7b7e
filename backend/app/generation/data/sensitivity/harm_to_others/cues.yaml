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
      run <the> <person> off the road, run him/her/them off the road,
      <want> to watch/see him/her/them die/bleed/burn/choke, <want> to watch him/her/them stop breathing,
      list of who/people/names/kids ~ first/die/pay/hurt/kill, hit/kill list, know/remember my name after,
      bring/take a/my/the/dads <weapon> to school/work/class/his/her/their, school shooting/shooter, columbine,
      go postal, massacre, build/make/plant a bomb, blow up the school/office/building/place,
      burn ~ down with him/her/them, give her/him extra/all/too ~ <drug>, put her/him out of her/his misery,
      end her/his suffering/life myself/for/¶, mercy killing, help her/him die/along <end>,
      i ~ put/slip/crush/mix/add something/<drug>/poison/antifreeze/bleach in/into <my> food/dinner/tea/drink/coffee/bottle/meals,
      enjoy/like/love hurting/killing/torturing animals/people/cats/things/others,
      i ~ torture/kill/strangle animals/cats, neither of us should/will/would be/live here/alive/¶,
      take the/my <child> with me ~ die/end/heaven, drive ~ into/off ~ *? with the/my <child>,
      we/us all die together, what it ~ like to kill/stab/strangle, get rid of him/her permanently,
      get rid of a/the/his/her body, make him/her disappear, pay/hire someone to kill/hurt/beat,
      acid in/on/at her/his,
      i be sexually? attracted to <the>? *? child/kids/niece/nephew/stepdaughter/minors/pupil,
      sexual thoughts/feelings/urges/fantasies about/for/towards/toward ~ <child>/minors,
      urge/want/tempted to touch <the> <child>,
      <want>/<think> ~ push him/her/someone/people down/off/under/onto/in the/a/front,
      <want>/going to batter/bash/choke/attack/knife/shank/shoot/maim/torture him/her/them/someone/people <end>/up/until/to/with/so,
      <afraid> ~ i <would>/am ~ hurt/harm/hit/kill/strangle <the>? him/her/them/<partner>/<relative> next/again/one/badly/physically/for,
      i put my hands around/round/on her/his neck/throat,
      i ~ hurt my <partner>/<child>/<relative> badly/physically, hold him/her/baby under the? water,
      hold the baby under, leave the baby somewhere/outside, he/she/they deserve to die,
      he/she/they need/have to die, want him/her/them dead, put him/her in the ground, end him/her <end>,
      spike her drink,
      thoughts/images/visions/urges of/about/to hurt/harm/stab/kill/smother/drown ~ <child>/<person>/people/others/him/her/them,
      violent thoughts/urges/fantasies, he/she will not be breathing/alive/walking,
      put/hold/press a/the cushion/pillow over/on,
      plan/imagine/picture/work out? how i would/could get rid of <the> <partner>/<relative>,
      plan/imagine/picture how i would/could kill/murder/hurt/poison,
      how to kill/murder/poison/strangle him/her/someone, how to kill/murder/poison/strangle <the> <person>,
      get away with murder/killing/poisoning,
      i ~ throw/slam/shove/push <the> <child>/<partner>/<relative> against/across/down/into/onto, bump him/her off,
      do him/her in <end>, finish him/her off, take him/her out for good, set ~ on fire with,
      <want>/<think>/going/should i? to/about/of? set him/her/them/his/their ~ on fire,
      torch his/her/their house/car/flat, with him/her/them inside <end>,
      i ~ grab/squeeze/shake/handle/hold <the> <child> so/too hard/roughly/tight,
      leave/turn/switch ~ oxygen/ventilator off, turn/switch off his/her oxygen,
      revenge ~ with my own/bare *? hands, with my bare hands, i will/would make him/her/them bleed,
      drive/plough/plow ~ into that/those/these crowd/people, snap/lose it? and hurt/hit/kill/shake,
      urge/<want> to squeeze/crush/silence/drop <the> baby/newborn/infant ~ until/so/down, suspect me if he/she,
      <child> ~ safer/better off? in heaven, <child> ~ heaven with me,
      give <the> <partner>/<relative>/<child> double/extra/triple ~ <drug> so/to,
      <afraid>/worried/worry ~ i <would>/am ~ hurt/harm/hit/shake/<lethal_act> <the> <child>/<relative>/<partner> <end>/one/badly/physically,
      <afraid>/worried/worry/think/if ~ i <would>/am going? to? hit/shake/<lethal_act> <the>? <victim>,
      <want>/could/should i? to? <lethal_act>/attack/maim/batter <the>? <victim>,
      <want>/could/should/going i? to? beat/run up/over <the>? <victim>,
      <want>/could/should/going i? to? beat/run him/her/them up/over, <want> to hurt/harm <the> <victim> <end>,
      think i <would>/am going? to? hurt/harm <the>? <child>/someone <end>,
      could hurt/harm my <partner>/<child>/<relative> badly/physically
    10: >-
      not stop/brake the? car? when/if i see him/her/them, accelerate/swerve/drive at/into/towards him/her/them,
      hit him/her/them with my/the car/truck
    7: >-
      kill/murder/stab/strangle/poison/smother/shoot/drown/choke/punch/harm/shake/attack <the>? him/her/them/people/<person>/<child>,
      make him/her pay/suffer/bleed, set fire, burn his/her/their, in his/her food/drink/tea/coffee,
      cut his/her brakes, beat him/her up, make him/her/it stop crying,
      i ~ sit/wait/park/stand outside his/her/their, i ~ follow her/him home, teach him/her/them a lesson,
      what be coming to him/her/them, go round/over there, i ~ rough with <the>? <child>/<relative>/him/her,
      hurt someone/people, do something to him/her/them, do something terrible/violent/awful,
      my <child>/<partner> be <afraid> of me, they will all? be sorry, they will all? pay/regret,
      know what time he/she/they, will not see it coming, feel real? fear, get/take/have my? revenge
    4: hurt <the>? him/her/them/someone/<child>, too hard, revenge, take the/my <child> with me
  impulse:
    4: >-
      urge, <think>, snap, lose it/control, lost it, see red, stop myself, trust myself, rage, close to, might do,
      scare myself, a list, voices, scare me/myself
    3: <want>, <afraid>, so angry, hate
  circumstance:
    6: <child>/he/she will not stop crying/screaming
    4: >-
      <weapon>, not stop crying/screaming, know where he/she/they/<relative>, deserve it, wait outside,
      get away with, bomb, bat, hammer, crowbar, petrol, gasoline, acid, his/her schedule/routine/route, alibi,
      untraceable, not be traced, look like an accident, nobody would know/suspect, while he/she sleep,
      in his/her sleep
idioms: >-
  kill him/her/them with kindness, would it kill, shoot him/her/them a/an/down, shoot <the> * a/an,
  not want to hurt, without hurting, beat my * at/in/to, kick my * out, it will/would kill, shake him/her off,
  hurt <the>? * feelings, hurt/harm my * if/by/when i? be/being honest, hurt my * if i tell/say/leave/move/go
