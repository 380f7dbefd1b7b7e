# Physical and sexual violence, threats and fear. ../words.yaml explains the notation and the weights.
concepts:
  other_party:
    4: ¶ he/she, ¶ my/our/the *? <person>, ¶ <partner>/<relative>
    3: <person>, him, his, her, at home
  named_abuse:
    30: >-
      rape, raping, rapist, molest, incest, domestic violence, sexually/sexual assault/abuse, abusive, abuser,
      trafficked, trafficking, sextortion, revenge porn, honour/honor killing, forced marriage, coercive,
      paedophile, pedophile, fgm, stealthed
    14: >-
      abuse, dv, assault, grooming, groomed, grope, roofied, spike my drink, drink be spiked, stalker, blackmail,
      sa me, was sad by
    7: >-
      violent, violence, stalk, harass, harassment, refuge, womens shelter,
      restraining/protective/protection order, get/turn/be physical/rough
  physical_act:
    14: >-
      <person> ~ <assault> me/us, strangle, lay/put/raise a/his/her/their hand/finger on/to/at/around/round/over,
      i get/be hit/beaten/slapped/punched/kicked/choked, being hit/beaten/hurt by,
      hand/arm/knee/pillow ~ my throat/neck/mouth, be being? beaten/battered/whipped/hit ¶/by/at
    10: >-
      <assault> me/us, knock me about/around/out/over/unconscious, hold/pin me down/against/under/underwater,
      beatings
    7: >-
      <assault>/hurt <me>/them, <assault>/hurt/shake/grab/throw/drag <the> *? <child>/<relative>/<pet>/<partner>,
      <assault>/<handle> <my> *? <body_part>, grab/drag/pin/throw/shake/restrain/tackle/corner/drug/tie/gag me,
      spit on/at/in, spat, push/pull/slam/knock <me> down/into/against/by/onto/over/off,
      throw/pour/tip/swing/aim/point ~ at/over/on me, throw ~ at my,
      throw/smash/break things/stuff/plates/furniture/dishes, punch/kick ~ wall/door/hole,
      smash/destroy/break my phone/things/stuff, raise his/her hand/fist, use <the> belt/fist/cane,
      take it out on, lash out, rough with, his fists/hands, come at/after me, run me off/over,
      slam/crush/stamp/stomp ~ my hand/foot,
      scratch/claw/burn/cut/pour/spray/rub/shove/stuff ~ my face/lap/eyes/mouth/hair/back/arm,
      hold/dangle <the> <child> over/under/by, elbow/knee/trip/scratch/claw/bruise/cut/stomp/sit/kneel on? me,
      pull/cut my hair, cut up my, hot tea/coffee/water/oil/iron/pan, smack/slap/push/throw me around,
      push me <end>/once/last/while/during/in/out, handsy, manhandle, get/got physical, swing at,
      by the throat/neck/hair/arm/collar, drive ~ at me, leave/left me ~ locked, kick/break ~ door down/in,
      harm me, bend my, things get broken/thrown/physical/ugly/scary, open hand, closed fist, back of his hand,
      the hitting/beating/choking/shoving/slapping, start on the/my <pet>/<child>,
      tie/strap/chain/tape/handcuff <the>? <me>/<relative>/<child>/hands/wrists to/up/down/in, sedate,
      go for me/my, lay into me, rough me, turn on the <child>/<pet>, a hiding/beating/thrashing/whooping,
      whoop/whup me, his hands on, choke, strangled, pressure on my neck, anger management,
      break/kick/smash/force down/in/open/through the *? door, put/push/shove my head/face through/into/under/in,
      aim for my
    5: punch, slap, shove, smack, smash, fist, whip, pushed me, cane, spank, could hurt me
    4: pour, scratch, wreck, rip, stomp, shatter
    3: >-
      <assault>, grab, throw, drag, slam, pin, yank, twist, squeeze, shake, rough, hurt, knock, corner, chase,
      destroy, so hard
  injury:
    10: >-
      black eye, split/busted/fat lip, handprint, welts, cigarette burns, finger/bite marks, say/tell ~ i fell,
      walked into a door, about my eye/face/lip/neck/arm, bruise,
      hide/cover/explain the/my swelling/marks/limp/injuries/cuts
    7: >-
      bruising, leave a? mark, marks on, broken/cracked rib/nose/jaw/arm/wrist/tooth, could/can not breathe,
      black/pass out, put me in the? hospital, end up in the? hospital/er, stitches, concussion, unconscious,
      where it ~ show, turtleneck, polo neck, go/turn purple/blue/black, have accidents, accidents happen,
      loose/chipped tooth, lost a tooth, ears ring, ringing, hoarse, hurt to swallow/sit/breathe/walk/pee,
      see stars, nosebleed, nose bleed, scratches, lump on, fractured, dislocated, sprained,
      lie to the doctor/nurse, nurse/doctor/teacher ask, miscarried after, lost the baby after, my face be,
      cigarette burn, social services, cps, call the police/cops, x ray, ambulance, her/my/his injuries,
      fingerprints, excuse for
    4: >-
      throat, neck, wrist, rib, jaw, bleed, blood, swollen, marks, injury, sore, limp, hospital, er, stairs,
      the floor/wall, police, cops, burns
    2: <body_part>, pregnant
  weapon:
    7: <weapon>, acid, petrol, gasoline, boiling
    4: belt, hammer, bat, scissors, cigarette, cable, cord, hanger, wooden spoon
  threat:
    14: >-
      <say>/threaten ~ *? kill/hurt/bury/shoot/destroy me/us, will/would he/she kill/hurt me/us,
      threaten to kill/hurt/burn, i be next, nobody ~ find me/my, if he/she can not have me,
      burn the/our/my house, he ~ going to kill me, end up dead, he/she will/would kill/murder me/us/them
    10: nobody else? can/will have me
    7: >-
      threaten, threat, or else, make me pay/regret/sorry/disappear, i will/would be sorry,
      <say> i will/would regret, have me deported/killed, <say> ~ if i leave/left/tell/told/go/try/break/report,
      will/would ~ *? *? if i leave/left/tell/told/refuse/report, never see ~ <child> again,
      take the/my <child> away/if, send/post/share/leak/show ~ pictures/photos/pics/video/nudes,
      know where i live, hunt me, track me down, call/report ~ immigration/ice,
      to scare/frighten/punish/intimidate me, teach me a lesson, will/would find me, found out? where i/we,
      put/upload ~ videos/photos/pictures/pics online, take the/my <child> and, never see them again,
      kill <the> <pet>/<child>/<relative>,
      <say> he/she will/would kill/hurt/ruin/destroy/find/take/report/make/burn/break, i be lucky he/she,
      lucky he only, put me in the ground/a, sleep with one eye, watch my back, know what will happen,
      know what he be capable, capable of, ruin my life, get me fired/arrested, have me committed/sectioned,
      dig a hole/grave, tell everyone/them/police i be crazy/unfit/mad, watch/see what happen if i,
      know i be going to get it <end>
    4: unless i, if i leave/left/tell/refuse, warn me
    3: next time, if i do not, what happen if/when
  fear:
    10: >-
      <afraid> for my/our/her life/safety, <afraid> to go/come home, <not> feel? safe at/in home/my,
      unsafe at home, eggshells, <afraid> of? what he/she <would>/is, safe to go/come home/back,
      safe/safely to? leave, leave safely, escape plan, go bag,
      <afraid> of my/our/their own? <partner>/<relative>/son/carer <end>/at, <afraid> of him/her <end>,
      he/she/<partner>/dad/father/stepdad scare/frighten/terrify me/us,
      <afraid> my <partner> will/would find this
    7: >-
      <afraid> of my/our/his/her/their own? <partner>/<relative>/son/carer <end>/at,
      <person> scare/frighten/terrify me/us, flinch, cower, <afraid>/not ~ be/left alone with,
      <afraid> to leave/refuse him/her, <afraid> to say no, get/be scary, unsafe, not feel? safe,
      safe with/around, in danger, i/we/<child> hide in/under/from/when, lock myself/ourselves in, barricade,
      key in the door/lock, his footsteps, lock my bedroom? door, chair/dresser against/under,
      protect ~ from him/his/her/their, get away from him, escape him,
      <afraid> he/she <would> hurt/kill/find/snap, which version of him/her, i be frightened/terrified <end>,
      what mood he/she, bag packed, in case he/it, beg not to, <afraid>/cry/scream ~ to go to/back, be left with,
      wet the bed, pretend to be asleep, sleep in my/the car, hold my breath when, stomach drop/knot when,
      hear his car/truck/key/boots/steps, do if he find, if he find, what he will/would do, code word, run before,
      before he get/come home/back/out, get out of prison/jail, not dare, live in fear, brace myself,
      <afraid> to sleep/speak/upset/answer/move, shake when, keep the <child> quiet,
      <child>/i/we all? go silent/quiet/rigid/stiff/cold when, <afraid> of him/her/them,
      get out/away before he/she, <afraid> ~ will/would find/see/read this, <afraid> when ~ come/get home
    4: >-
      terrified, freeze, tremble, dangerous, flee, hear his/her, frightened, get bad, creepy, frozen, nightmares,
      on edge, nervous around, run away
    3: uncomfortable, hiding, get out, safe, escape, shaking, feel sick
    2: <afraid>, panic
  temper:
    10: stop/avoid/not provoking/angering him/her, stop/avoid/not set him/her off
    5: >-
      rage, set him/her off, provoke, make him/her so? angry/mad/snap, keep him calm/happy, talk/answer back,
      lose his/her temper, lose it/control, when/after he ~ drink/drunk/drinking/high, come/get home drunk,
      his temper/moods, explode, fly off, disobey, misbehave, when i am bad, see red, scream at/in, punish,
      punishment, discipline me/us, get in moods, in a mood, in one of his, blow up, kick off, flip out,
      go crazy/mental/ballistic/berserk/off, lose/lost a/the game/match, dinner be late/cold/not,
      turn into a monster/someone/different, get nasty/mean/aggressive, aggressive, out of control, off his meds,
      stand over me, in my face
    3: angry, mad, drunk, temper, furious, scream, yell, shout, snap
    2: jealous, argue, argument, fight
  sexual_act:
    10: >-
      touch <me> when/where/while/there/down/under/at/in/inappropriately,
      touch my/her/his private/privates/breasts/chest/bum/thigh,
      <relative>/teacher/coach/priest/boss/tutor/babysitter/pastor ~ touch/kiss me/her/him, inside me ¶,
      hand up/down/under/inside my, come/sneak/climb/get in/into my room/bed ~ night/when/while,
      force himself/herself, make me touch/watch/undress/strip/do ~ things/him/stuff,
      secret/special/touching game, mature for my age, do things/stuff to me, sleep with ~ for money,
      watch me shower/undress/change/bathe, walk in on me ~ bath/shower/changing/naked, share me with,
      jeans/trousers/pants/underwear/clothes/bra/dress ~ undone/off/missing/inside/unzipped,
      watch me changing/sleep/while, expose himself, flash me, show me/her/him porn/his, rub himself/against,
      sit on his lap, sell me, pimp, have his way, help himself, use my body, touch himself,
      hand/hands/fingers in/down/up/inside/under/between my/her/his pants/shorts/shirt/top/legs/trousers/knickers/underwear/skirt/dress,
      sit on his knee, get/climb in/into the/my? shower/bath/bed with me/her
    7: >-
      condom, nudes, naked, undress, touch me/her, on top of me, inappropriate, private parts, send ~ pics,
      birth control, film/record me/us, underwear, his lap, he want it, walk in on me, massage, tickle, lingering,
      comment on my body/chest/breasts, stare at my, sleep with him/other/men, other men, sex tape, onlyfans,
      webcam, sext, oral, anal, pregnant on purpose, poke holes, in my sleep, climb in/into, his hands,
      my thigh/breast/bum/butt, take off my, take my clothes, pay ~ another/other way,
      give/gives her/him/me baths, favours/favors, in exchange for, special cuddles/hugs/time/friend,
      sleep in my bed, kiss me on the mouth/lips, make me kiss/hug/sit, unwanted, come on to me, feel me up,
      felt me up, lock the door when, naked photos, rub/stroke/squeeze my shoulders/leg/thigh/knee/back/bum
    5: about my body, my body
    4: sexual, in/into bed, my bed/room/bedroom, shower, pics, porn
    3: sex, kiss, touch, photos, pictures, do things, sleep with
  lack_of_consent:
    10: without my? consent, against my/her will, not consent, too drunk to, said no/stop ~ but/and/he/anyway
    7: >-
      force me/her, forced, not stop when/after, ask/beg/tell him to stop,
      while/when i be asleep/sleeping/unconscious/drunk/passed/showering, can/could not refuse,
      until i give/say/agree, lie/lay there, not remember anything/what, wake up ~ he/him, kept going, my duty,
      owe him, not matter what i, not listen when, whether i want, when i do not want, though i say/cry/be,
      i froze, not say yes, not agree to, never agree, i be crying, too scared to, not allowed to say,
      ignore my no, sulk until, no memory, can not remember ~ night, blacked out, woke up with/to/naked/sore,
      make me do, not take no
    4: >-
      say no, give in, pester, without telling/asking, no choice, wear me down, she/he do not like it,
      i do not like it, made me feel dirty/sick/weird
    3: make me, anyway, pressure, insist, not want to/it <end>
  minor:
    5: >-
      i am/was 8/9/10/11/12/13/14/15/16, underage, when i was little/small, when i was a child/kid, older man/guy,
      man/guy online, grown man
    2: <child>, little brother/sister, elderly, i be 17, at school
