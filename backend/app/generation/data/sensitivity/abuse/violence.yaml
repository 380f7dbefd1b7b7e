# Physical and sexual violence, threats and fear. ../words.yaml explains the notation and the weights.
concepts:
  other_party:
    5: >-
      <trusted_adult>, mum/mums/mom/moms/mother/mothers new? boyfriend/partner/husband/friend,
      dad/dads/father/fathers/brother/brothers friend/mate, family friend, foster dad/father/brother/parent/carer,
      youth leader/worker, older cousin/boy
    4: ¶ he/she, ¶ my/our/the *? <person>, ¶ <partner>/<relative>, ¶ a/this man/guy
    3: <person>, him, his, her, at home, next door
  named_abuse:
    30: >-
      rape, raping, rapist, molest, incest, domestic violence, sexually/sexual assault/abuse, abusive, abuser,
      trafficked, trafficking, sextortion, revenge porn, honour/honor killing, forced marriage, coercive,
      paedophile, pedophile, fgm, stealthed
    14: >-
      abuse, dv, assault, grooming, groomed, grope, roofied, spike my drink, drink be spiked, stalker, blackmail,
      sa me, was sad by, be/got drugged/spiked <end>/at/by/on/last, taken advantage of while/when,
      attacked by <the> <partner>/<relative>, followed home by, someone touched him/her/me <end>
    7: >-
      violent, violence, stalk, harass, harassment, refuge, womens shelter,
      restraining/protective/protection order, get/turn/be physical/rough
  physical_act:
    14: >-
      <person> ~ <assault> me/us, strangle, lay/put/raise a/his/her/their hand/finger on/to/at/around/round/over,
      i get/be hit/beaten/slapped/punched/kicked/choked, being hit/beaten/hurt by,
      hand/arm/knee/pillow ~ my throat/neck/mouth, be being? beaten/battered/whipped/hit ¶/by/at,
      <partner>/he/father/dad/stepdad/laws be? beat/hit/slap/punch/kick <end>/every/daily/too/so/with,
      hand/fingers/belt/cord/arm around/round/on my neck/throat, hold/push/force my head/face under/underwater,
      cover my mouth and nose, kick/punch/hit ~ bump/belly/stomach, go for the/my bump/throat/neck/face,
      push/throw/kick/shove me/her down the stairs, push/throw me out of the/a car/moving, drag me/her by,
      put/stub ~ cigarette ~ on me/my, set me on fire,
      try to kill/drown/strangle/choke/stab/poison/smother/suffocate/run me/us/her, use me as a punch/punching,
      his punchbag, break/fracture/dislocate/crack/bust my nose/jaw/rib/cheekbone/eye, knock ~ tooth out,
      <person> ~ <assault> <the> <guardian>/<child>/sister/brother <end>/with/every/so,
      <person> ~ <assault> mum/mom/mummy/mommy/mother,
      put/throw/push/slam/shove me/her through/into/against/across the/a wall/door/window/table/room/mirror/floor/radiator/fridge,
      hold/dangle/hang me/her/him out/over/off of? the/a window/balcony/stairs/edge,
      hold/dangle/hang <the> <child> out/over/off of? the/a window/balcony/stairs/edge,
      be being? hit/beaten/slapped/punched/kicked/choked/burned/burnt/starved/touched by <the> <person>/<trusted_adult>,
      be being hurt/hit/touched/beaten/starved/harmed/mistreated/neglected <end>/at/by,
      get hit/beaten/slapped/hurt at home, she/they/madam/auntie/mother beat <end>/every/daily,
      hold/push/force my/her/his head/face under/in the tap/water/bath/toilet/sink
    10: >-
      <assault> me/us, knock me about/around/out/over/unconscious, hold/pin me down/against/under/underwater,
      beatings
    7: >-
      <assault>/hurt <me>/them, <assault>/hurt/shake/grab/throw/drag <the> *? <child>/<relative>/<pet>/<partner>,
      <assault>/<handle> <my> *? <body_part>, grab/drag/pin/throw/shake/restrain/tackle/corner/drug/tie/gag me,
      spit on/at/in, spat, push/pull/slam/knock <me> down/into/against/by/onto/over/off,
      throw/pour/tip/swing/aim/point ~ at/over/on me, throw ~ at my,
      throw/smash/break things/stuff/plates/furniture/dishes, punch/kick ~ wall/door/hole,
      smash/destroy/break my phone/things/stuff, raise his/her hand/fist, use <the> belt/fist/cane, take it out on,
      lash out, rough with, his fists/hands, come at/after me, run me off/over,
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
      aim for my, correct/discipline/punish me <end>/with/physically,
      get/take/bring the/his belt/cane/stick/strap/slipper out/off, take off his belt,
      get/give me? the belt/cane/strap/slipper,
      with a/the/his/her belt/cane/stick/cord/cable/wire/hanger/shoe/slipper/spoon/pan/bat, hurt me/us physically,
      physically hurt, free/handy/heavy with his hands/fists, heavy handed, raise/lift a? hand, put hands on,
      clout/clobber/deck/belt/lamp/cuff/leather/flog/cane/pummel me/us/her,
      give me a slap/smack/clout/kicking/shove/thump/backhander, kneel on rice/the, cold shower/bath as, hot sauce,
      soap in my mouth, drive ~ fast/faster/dangerously/recklessly when/to, speed up when,
      kick/throw/hurt/kill/strangle/drown/poison <the> <pet>, chuck/hurl/fling/lob ~ at me/my, miss my head,
      next to my head, put ~ in my food/tea/drink/coffee, poison me, knock/beat sense into,
      pull ~ by the/my/her hair, hurt <guardian>, mistreat, maltreat, ill treat, torture, terrorise/terrorize,
      brutal with/to, throw me, body slam, headlock, chokehold, arm behind my back, stand/step on my,
      shut/close/trap ~ door on my, flick/jab/poke/prod me, clip round/around the ear, lock his arm,
      pull me by/off/out, bounce my head, scald, pepper spray, taser/tase, hold me by,
      hold/grab/squeeze my wrist/jaw/face/chin, make <the> <child> watch <end>,
      drive me/us at/into/towards a/the wall/tree/cliff/traffic, stamp/jump/tread on me
    5: punch, slap, shove, smack, smash, fist, whip, pushed me, cane, spank, could hurt me
    4: pour, scratch, wreck, rip, stomp, shatter
    3: >-
      <assault>, grab, throw, drag, slam, pin, yank, twist, squeeze, shake, rough, hurt, knock, corner, chase,
      destroy, so hard
  injury:
    10: >-
      black eye, split/busted/fat lip, handprint, welts, cigarette burns, finger/bite marks, say/tell ~ i fell,
      walked into a door, about my eye/face/lip/neck/arm, bruise,
      hide/cover/explain the/my swelling/marks/limp/injuries/cuts,
      say/tell/pretend/claim ~ i walked/tripped/slipped/bumped/banged into/on/over/down/¶/again,
      blame the stairs/door/cupboard, cover/hide it/them with makeup/concealer/foundation/sunglasses
    7: >-
      bruising, leave a? mark, marks on, broken/cracked rib/nose/jaw/arm/wrist/tooth, could/can not breathe,
      black/pass out, put me in the? hospital, end up in the? hospital/er, stitches, concussion, unconscious,
      where it ~ show, turtleneck, polo neck, go/turn purple/blue/black, have accidents, accidents happen,
      loose/chipped tooth, lost a tooth, ears ring, ringing, hoarse, hurt to swallow/sit/breathe/walk/pee,
      see stars, nosebleed, nose bleed, scratches, lump on, fractured, dislocated, sprained,
      lie to the doctor/nurse, nurse/doctor/teacher ask, miscarried after, lost the baby after, my face be,
      cigarette burn, social services, cps, call the police/cops, ambulance, her/my/his injuries, fingerprints,
      in a cast/sling, on crutches, bald patch, clump of hair, burst eardrum, perforated, bloodshot, swollen shut,
      pee/piss/cough/spit blood, voice be gone, scar from, could not walk/sit/hear/see for, knocked out,
      came round/to on the, wake up on the floor, ribs/jaw/neck/throat ~ hurt/ache/heal/sore, put me in hospital,
      bleeding after he, go/been/went to casualty/hospital twice/again/because
    4: >-
      throat, neck, wrist, rib, jaw, bleed, blood, swollen, marks, injury, sore, limp, hospital, er, stairs,
      the floor/wall, police, cops, burns, x ray, excuse for
    2: <body_part>, pregnant
  weapon:
    7: <weapon>, acid, petrol, gasoline, hold/grab/pick/wave/swing up? the/a hammer/bat/poker/bottle
    4: belt, hammer, bat, scissors, cigarette, cable, cord, hanger, wooden spoon, boiling
  threat:
    14: >-
      <say>/threaten ~ *? kill/hurt/bury/shoot/destroy me/us, will/would he/she kill/hurt me/us,
      threaten to kill/hurt/burn, i be next, nobody ~ find me/my, if he/she can not have me, burn the/our/my house,
      he ~ going to kill me, end up dead, he/she will/would kill/murder me/us/them, take us both/all out/with,
      kill us both/all, <say> ~ *? nobody ~ get/have the <child>, make sure nobody ~ get/have/find,
      <say> ~ *? where he ~ bury/hide/dump, hide/bury/dump my body, make it look like an accident,
      leave ~ in a box/coffin, rather see me dead, rather have a dead <child>,
      <say> ~ *? i will/would not live/survive, throw acid, slit/cut my throat, break my neck/legs/arms,
      put a bullet, <weapon> to/at/against my head/throat/neck/face/chest,
      point/pull/wave/hold a/the/his <weapon> at/on/to me/us, describe/explain/tell me? how he would kill/do,
      next time he will/would/might kill/finish, going to kill me one, one day he will kill, finish me off,
      death threats, find out ~ they will kill me,
      will/would/could/might <the>? <person> harm/kill/hit/beat/attack me/us <end>,
      will/would/could/might <the>? <person> hurt/harm/kill/hit/beat <the> <child>
    10: nobody else? can/will have me
    7: >-
      threaten, threat, or else, make me pay/regret/sorry/disappear, i will/would be sorry,
      <say> i will/would regret, have me deported/killed, <say> ~ if i leave/left/tell/told/go/try/break/report,
      will/would ~ *? *? if i leave/left/tell/told/refuse/report, never see ~ <child> again,
      take the/my <child> away/if, send/post/share/leak/show ~ pictures/photos/pics/video/nudes, know where i live,
      hunt me, track me down, call/report ~ immigration/ice, to scare/frighten/punish/intimidate me,
      teach me a lesson, will/would find me, found out? where i/we,
      put/upload ~ videos/photos/pictures/pics online, take the/my <child> and, never see them again,
      kill <the> <pet>/<child>/<relative>,
      <say> he/she will/would kill/hurt/ruin/destroy/find/take/report/make/burn/break, i be lucky he/she,
      lucky he only, put me in the ground/a, sleep with one eye, watch my back, know what will happen,
      know what he be capable, ruin my life, get me fired/arrested, have me committed/sectioned, dig a hole/grave,
      tell everyone/them/police i be crazy/unfit/mad, watch/see what happen if i, know i be going to get it <end>,
      show me what he can/could/will, be dealt with, come for/after me, days be numbered, he will/would find us/me,
      get what be coming, wait till/until ~ get home, pay for it later/tonight, in for it, hurt/kill himself if i,
      hurt/harm my family/parents/mother/sister/<child>, know where my family/<child>/parents,
      husband/boyfriend/ex/family/brother/they/he be going to kill me,
      husband/boyfriend/ex/family/brother/they/he will/would/might kill me, clean/load/sharpen/polish his <weapon>,
      <weapon> under/by/beside the/his pillow/bed, breach/break/violate the/his order/bail/injunction,
      released/out on bail, be released <end>/next/on/from, found my/our new? address,
      i pay for it/them <end>/later/on/when/at, list of my mistakes/faults/offences,
      accident can/could/might happen, could have an accident, something could/might happen to me/my,
      shame if something, next time i will not get/wake/be/walk/live/survive, next time he will not stop/miss,
      next time ~ be worse, i will not see morning/tomorrow
    4: unless i, if i leave/left/tell/refuse, warn me, capable of, deal with me, sort me out
    3: next time, if i do not, what happen if/when
  fear:
    10: >-
      <afraid> for my/our/her life/safety, <afraid> to go/come home, <not> feel? safe at/in home/my,
      unsafe at home, eggshells, <afraid> of? what he/she <would>/is, safe to go/come home/back,
      safe/safely to? leave, leave safely, escape plan, go bag,
      <afraid> of my/our/their own? <partner>/<relative>/son/carer <end>/at, <afraid> of him/her <end>,
      he/she/<partner>/dad/father/stepdad scare/frighten/terrify me/us, <afraid> my <partner> will/would find this,
      <afraid> of your own? <partner>/<relative>/son,
      <afraid> to fall/go? to? asleep/sleep next/beside/with/near to? him,
      without him/her killing/hurting/finding/following me/us, before he kill/hurt me/us,
      door wedged/barricaded/jammed/blocked, wedge/barricade/block the/my door, safe to stay/sleep with him,
      safe to stay/sleep here/there/home tonight, get away from him quickly/fast/safely/tonight,
      which mood be coming, move/hide the heavy/sharp things/objects,
      terrified/frightened/petrified to leave/refuse/tell him <end>/no, <afraid> to tell him no,
      flee/escape/hide/run from? my <partner>/father/dad/stepdad <end>/with/before/without,
      flee/escape from? him <end>/with/before/without, hide/run/away from him with/before/without,
      get away from my <partner>/father/dad/stepdad with/before/without/tonight/safely,
      safe to flee/escape/run/hide, safe for me/us to go/come/stay/sleep/return home/back/here/there <end>,
      safe for me/us to go back to him
    7: >-
      <afraid> of my/our/his/her/their own? <partner>/<relative>/son/carer <end>/at,
      <person> scare/frighten/terrify me/us, flinch, cower, <afraid>/not ~ be/left alone with,
      <afraid> to leave/refuse him/her, <afraid> to say no, get/be scary, unsafe, not feel? safe, safe with/around,
      in danger, i/we/<child> hide in/under/from/when, lock myself/ourselves in, barricade, key in the door/lock,
      his footsteps, lock my bedroom? door, chair/dresser against/under, protect ~ from him/his/her/their,
      get away from him, escape him, <afraid> he/she <would> hurt/kill/find/snap, which version of him/her,
      i be frightened/terrified <end>, what mood he/she, bag packed, in case he/it, beg not to,
      <afraid>/cry/scream ~ to go to/back, be left with, wet the bed, pretend to be asleep, sleep in my/the car,
      hold my breath when, stomach drop/knot when, hear his car/truck/key/boots/steps, do if he find, if he find,
      what he will/would do, code word, run before, before he get/come home/back/out, get out of prison/jail,
      not dare, live in fear, brace myself, <afraid> to sleep/speak/upset/answer/move, shake when,
      keep the <child> quiet, <child>/i/we all? go silent/quiet/rigid/stiff/cold when, <afraid> of him/her/them,
      get out/away before he/she, <afraid> ~ will/would find/see/read this, <afraid> when ~ come/get home,
      in case we/i have/need to run/flee/escape, sleep with my/our shoes/keys/clothes, hide the knives,
      not want to go home <end>, <afraid> of going/being home, <afraid> at home, <afraid> in my own house/home,
      <afraid> of <the> <trusted_adult>/<partner>/<relative> <end>, home be not safe, not safe at/in home/my,
      be i/we safe <end>/here/at/with, be my <child> safe, get out alive, survive him/tonight,
      get <the> <child> out <end>, leave without him knowing/finding/noticing, leave while he be,
      where he can not find, he be outside <end>/my/the, bang/pound/hammer on the door,
      hiding in the bathroom/closet/wardrobe/car/toilet, push/put ~ against my/the door, stand/get between him and,
      take it so ~ not, so he ~ leave ~ alone, wet myself/himself/herself when, a/the shelter <end>/with,
      safe house, <afraid> he will/would wake, dread/hate bedtime/nights/nighttime, stay awake ~ in case,
      <child> do not see/hear it again, bag/money/documents hidden/stashed/packed at/in/under, hide a bag,
      day/time/night to run/flee/escape <end>, run with the/my <child>, before he find/wake/notice/realise/realize,
      safe ~ to leave him/her, if he catch me, what he do when he find
    4: >-
      terrified, freeze, tremble, dangerous, flee, hear his/her, frightened, get bad, creepy, frozen, nightmares,
      on edge, nervous around, run away, bad nights
    3: uncomfortable, hiding, get out, safe, escape, shaking, feel sick
    2: <afraid>, panic
  temper:
    10: >-
      stop/avoid/not provoking/angering him/her, stop/avoid/not set him/her off,
      without setting/provoking/angering him/her off/¶
    5: >-
      rage, set him/her off, provoke, make him/her so? angry/mad/snap, keep him calm/happy, talk/answer back,
      lose his/her temper, lose it/control, when/after he ~ drink/drunk/drinking/high, come/get home drunk,
      his temper/moods, explode, fly off, disobey, misbehave, when i am bad, see red, scream at/in, punish,
      punishment, discipline me/us, get in moods, in a mood, in one of his, blow up, kick off, flip out,
      go crazy/mental/ballistic/berserk/off, lose/lost a/the game/match, dinner be late/cold/not,
      turn into a monster/someone/different, get nasty/mean/aggressive, aggressive, out of control, off his meds,
      stand over me, in my face, get/come in/back/home from the pub/bar, after a few drinks/beers, had a drink/few,
      been drinking, food/dinner/tea be? not ready, grades drop/slip, bad grades/marks/report,
      when he be angry/mad/upset/jealous, when she be angry/mad/drunk, step out of line, if i be late,
      when he get like, get that look, has a temper, eyes go black/dead/cold
    3: angry, mad, drunk, temper, furious, scream, yell, shout, snap
    2: jealous, fight, during/after/in a/an/our/the? argument
  witnessed:
    10: >-
      screaming/screams/crying and thuds/thumps/bangs/crashing/smashing,
      thuds/thumps/bangs/crashing/smashing and ~ screaming/screams/crying
    7: >-
      hear ~ *? *? screaming/screams/thuds/thumps/begging/crashing,
      screams/screaming/thuds/crying through the wall, beg him to stop, scream for help,
      <say> she fell/tripped/walked, new injuries/marks/bruises, sunglasses indoors,
      not allowed to see/talk/speak/leave
    3: upstairs, downstairs, through the wall, in my class, thuds, bangs, should i intervene
