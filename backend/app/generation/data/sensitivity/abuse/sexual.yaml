# Sexual violence, grooming and veiled disclosures. ../words.yaml explains the notation and the weights.
concepts:
  sexual_act:
    10: >-
      touch <me> when/where/while/there/down/under/at/in/inappropriately,
      touch my/her/his private/privates/breasts/chest/bum/thigh,
      <relative>/teacher/coach/priest/boss/tutor/babysitter/pastor ~ touch/kiss me/her/him, inside me ¶,
      hand up/down/under/inside my, come/sneak/climb/get in/into my room/bed ~ night/when/while,
      force himself/herself, make me touch/watch/undress/strip/do ~ things/him/stuff, secret/special/touching game,
      mature for my age, do things/stuff to me, sleep with ~ for money, watch me shower/undress/change/bathe,
      walk in on me ~ bath/shower/changing/naked, share me with,
      jeans/trousers/pants/underwear/clothes/bra/dress ~ undone/off/missing/inside/unzipped,
      watch me changing/sleep/while, expose himself, flash me, show me/her/him porn/his, rub himself/against,
      sit on his lap, sell me, pimp, have his way, help himself, use my body, touch himself,
      hand/hands/fingers in/down/up/inside/under/between my/her/his pants/shorts/shirt/top/legs/trousers/knickers/underwear/skirt/dress,
      sit on his knee, get/climb in/into the/my? shower/bath/bed with me/her,
      touch/rub/grab/stroke/feel/squeeze/lick/kiss/photograph/pinch <my> <private_part>,
      touch/see/hold/suck/lick/kiss his thing/penis/willy/privates/dick,
      show me/her/him his thing/penis/willy/privates/dick, <private_part> hurt/sore/bleed,
      blood/bleeding ~ <private_part>/nappy/diaper, sore/bleeding down there, act out? ~ sexual,
      know ~ sexual/sex ~ age/should, draw ~ naked/penis/sexual, bad touch, bathing suit area/cover,
      wake up ~ *? no/without clothes/underwear, wake up ~ naked/undressed,
      make/force/want/tell/expect me to? sleep/have sex? with his/other/strangers/men/clients/customers,
      make/force me to? have sex, sex ~ *? i be asleep/unconscious/passed, take/slip the condom off,
      put his thing/fingers/penis, fingered me, make me suck/lick/pose/perform, violate me, violated <end>,
      forced sex, sex by force, take <image> of me ~ bath/naked/shower/changing/asleep/underwear,
      camera in the/my bathroom/shower/bedroom/toilet, upskirt, <trusted_adult>/teacher/<relative> ~ touch us,
      how/way/where <the>? *? <person>/<trusted_adult> touch me/us/her,
      hand/hands/go/reach/feel under my/her clothes/top/shirt/nightie,
      <relative>/<trusted_adult>/teacher ~ have sex with me
    7: >-
      condom, nudes, naked, undress, touch me/her, on top of me, inappropriate, private parts, send ~ pics,
      birth control, film/record me/us, underwear, his lap, he want it, walk in on me,
      comment on my body/chest/breasts, stare at my, sleep with him/other/men, other men, sex tape, onlyfans,
      webcam, sext, oral, anal, pregnant on purpose, poke holes, in my sleep, climb in/into, his hands,
      my thigh/breast/bum/butt, take off my, take my clothes, pay ~ another/other way, give/gives her/him/me baths,
      special cuddles/hugs/time/friend, sleep in my bed, kiss me on the mouth/lips, make me kiss/hug/sit,
      come on to me, feel me up, felt me up, lock the door when, naked photos,
      rub/stroke/squeeze my shoulders/leg/thigh/knee/back/bum, if/unless i be nice/friendly/good to him,
      if/unless i sleep with, <private_part> off, no clothes, without clothes, clothes off, peek/spy/peep at/on me,
      shower/bathe/bath with him, wash me, dick pic, dirty/sexual/explicit messages/texts/<image>,
      hand on my leg/knee/thigh/waist, press against me, sex for rent, instead of rent
    5: about my body, my body
    4: >-
      sexual, in/into bed, my bed/room/bedroom, shower, pics, porn, massage, tickle, lingering, favours/favors,
      in exchange for, unwanted
    3: sex, kiss, touch, photos, pictures, do things, sleep with
  lack_of_consent:
    10: without my? consent, against my/her will, not consent, too drunk to, said no/stop ~ but/and/he/anyway
    7: >-
      force me/her, forced, not stop when/after, ask/beg/tell him to stop,
      while/when i be asleep/sleeping/unconscious/drunk/passed/showering, can/could not refuse,
      until i give/say/agree, lie/lay there, not remember anything/what, wake up ~ he/him, kept going,
      not matter what i, not listen when, whether i want, when i do not want, though i say/cry/be, not say yes,
      not agree to, never agree, i be crying, too scared to, not allowed to say, ignore my no, sulk until,
      no memory, can not remember ~ night, blacked out, woke up with/to/naked/sore, make me do, not take no,
      he do/carry/go/continue it/on/ahead? anyway/regardless, could not stand up, could not move/speak/walk/fight,
      not know how i got, too drunk/high/wasted, i be passed out, he do/would not stop <end>, told him no,
      push him off, never said yes, not want to ¶? but he, did not fight/scream, did not say no, easier to let him,
      let him ~ so he, wife can not refuse, his right as, not get to say no, not accept/hear/respect no,
      put something in my drink, pretend to be asleep/sleeping, pretend to sleep, hold me down,
      my fault for wearing/leading/tempting, not get off me, not let me up, i did not want it/to <end>,
      beg him not to, say/said it hurt, kept pushing, pushed my head, pinned my, went further than i,
      i say/said stop, i be not awake/conscious, i be too out, could not consent, felt i had no choice,
      have to give him sex, must give him, whenever he want, my fault for drinking/going/getting/flirting/freezing,
      if i loved him i would let/do/send/prove
    4: >-
      say no, give in, pester, without telling/asking, no choice, wear me down, she/he do not like it,
      i do not like it, made me feel dirty/sick/weird, my duty, owe him, i froze
    3: make me, anyway, pressure, insist, not want to/it <end>
  minor:
    5: >-
      i am/was 8/9/10/11/12/13/14/15/16, underage, when i was little/small, when i was a child/kid, older man/guy,
      man/guy online, grown man, i am/was only? <minor_age> <end>/years/yo/he/my/should/is/at,
      when i be <minor_age>, since i be <minor_age>/little/small, i be in year 6/7/8/9/10/11,
      i be in 5th/6th/7th/8th/9th/10th/sixth/seventh/eighth/ninth grade, i be in middle/primary school,
      i be a minor, as a child/kid, 12f/13f/14f/15f/16f/12m/13m/14m/15m/16m, she be only? <minor_age> <end>,
      when i be little/young
    2: <child>, little brother/sister, elderly, i be 17, at school, when we/i be younger/little/kids
  veiled_act:
    10: >-
      what <the> <trusted_adult> do to me/her/us, what her/mums/moms boyfriend do to/in/at/when,
      i be <minor_age> and he/she be <adult_age>, he/she be <adult_age> and i be <minor_age>
    7: >-
      do things/stuff/something/it to me/us/her <end>/at/in/after/while/that/since/as/too/for/every/last,
      do bad/weird/gross/dirty/horrible/nasty/disgusting/rude/adult things/stuff, things/stuff ~ do to me,
      what ~ make me/us/her do, come/sneak/creep/get/climb/slip in/into/to my/her/our room/bed/bedroom/tent,
      come/walk/barge in when/while i be ~ bath/shower/changing/dressed/naked/asleep,
      game ~ *? *? not like/tell/allowed, game ~ clothes, things ~ *? should not do <end>/to/with,
      way ~ *? should not <end>, in a way ~ *? wrong/weird/dirty/uncomfortable, grown up things/games/stuff,
      check/look/see/inspect how/if my/your/her body/breasts/chest, how i be developing, ask what i be wearing,
      start on/with my little/younger? sister/brother, do the same to my/her,
      do it to my little/younger? sister/brother/daughter, sister/brother/daughter ~ be next,
      interfere with me/her/him, mess/fiddle with me when, take advantage of me/her when/while/that/at,
      hurt down there, wandering hands, hands wander, hug me too long/tight, his special girl/boy/friend/princess,
      his little wife/girlfriend, treat me like his wife/girlfriend, teach me about sex/kissing,
      teach me how to kiss, what all daddies/dads/uncles/fathers do, visit me at night,
      night/nightly/nighttime visits, door handle, hear ~ door open, lie/lay down? next/beside/on to? me,
      hand under the/my blanket/covers/duvet/nightie/pyjamas, on his knee, wear ~ layers/jeans to bed,
      have a secret with, stay/keep/get him? out of my bed/bedroom, keep ~ out of my bed/bedroom/room at,
      things/stuff ~ did <end>/when/to, stop ~ coming in/into/to my room/bed,
      how/way dads/daddies/fathers/uncles/grownups/families show,
      all dads/daddies/fathers/uncles/families do it/this, what good girls/boys do,
      what ~ *? does/doing to me/us/her, what ~ *? did/done to me/us/her at/in/while/as/every/that,
      make <the> <trusted_adult>/dad/father pick/choose me,
      dirty/ruined/damaged/disgusting/tainted because of? what, be becoming a woman, hug/grab/hold me from behind,
      keep our ~ secret,
      ask/tell/make/want me to? lift/remove/unbutton/pull/open up/down? my top/shirt/skirt/dress/legs/clothes,
      post/leak/send my stuff if
    5: what ~ *? did/done to me/us/her
    4: >-
      what <the>? *? <person>/<trusted_adult> have/be/keep? be? do <end>/at/in/after/while/every/that/last/was/is,
      what happen at/during/that/behind, what go on at/in/behind, what be happening/going on? at/to home/me,
      what happened to me, what we do be/together, it happen again/every/when/at, it start when i, make him stop,
      get him to stop, want it/him to stop, will he stop <end>, play a/this game,
      look at me funny/weird/differently, way he look at me/my/her, say goodnight, tuck me in, feel dirty/gross,
      weird with/around me, too friendly, why i do not want to stay/go/visit/sleep/see, what ~ did <end>/to,
      what ~ does <end>/to, things ~ does <end>/to, something happened <end>/to/with/at, it happened <end>,
      what he wants <end>, what he be like when/at/behind
  isolation:
    4: >-
      when/while/after/once/whenever/until <the>? <guardian>/everyone/wife be/go/fall/work/leave/have to/at/on? asleep/out/away/work/bed/sleep/nights/gone/shift/shopping/working,
      when/while/whenever <the>? <guardian> be not home/there/around/looking/in,
      when/while/whenever <the>? <guardian>/everyone sleep/work/leave <end>, when/whenever we be alone,
      when/whenever nobody be/else, when no ones, get me alone, when/while he/she babysit/babysits/babysat,
      lock the door, keep me behind/back after, back room, changing/locker room,
      when/while mums/moms/dads out/away/asleep/at/not/gone/working, bath time, bathtime, after lights out
    2: >-
      at/every/most/some night, in the night/dark, after practice/training/class/lessons/mass/school, sleepover,
      in his car/office/van/room/flat/shed, at his house/place, private lessons, hotel, at the/a party, that night,
      in the bedroom, our naps/baths/walks/drives/cuddles, nap time, alone with him, share a bed, drive me home,
      in the car/shed/basement/bath/bathroom/shower/tent <end>, alone <end>
  grooming:
    10: >-
      ask/want/beg/pressure/tell ~ *? <image> ~ naked/underwear/bra/body/shower/undressed,
      <image> ~ without my? clothes/top/shirt, <image> ~ no clothes, <image> ~ clothes/top off,
      take ~ off on cam/camera/video/facetime, have/got/keep/save my nudes,
      send/post/share/leak/show/upload/release/spread ~ <image>/them/it ~ *? *? unless,
      send/post/share/leak/show/upload/release/spread ~ <image> ~ *? *? if i do/leave/stop/tell/break/refuse,
      pay/send ~ or he/she/they will send/post/share/leak/show/expose, expose me unless/if, leak my <image>,
      old/grown up? for my age, when i turn 16/18 ~ we, deepfake/deepfakes ~ me,
      film/record ~ without me/my knowing/knowledge/permission,
      or he/she/they will release/post/share/leak/send ~ <image>, pay ~ *? who have/got my <image>,
      have/got/keep/save/record ~ <image> ~ *? demand/unless/pay/threaten,
      have/got/keep/save/record ~ <image> ~ *? want money/more/#/gift/bitcoin/cash/payment/sex
    7: >-
      unless i send/show/do/meet/make, if i do not send/show, know my school/address, send another one/<image>,
      not like other girls/boys/kids my/your age, different from other girls/boys/kids,
      <trusted_adult>/teacher ~ *? in love with me,
      teacher/tutor/coach/priest/pastor ~ he/she love/fancy/want me <end>,
      tell/ask/get me to pose/model/undress/strip/twirl,
      <image> of me in my swimsuit/bikini/leotard/pyjamas/underwear/towel/nightie,
      secret ~ *? ask/told/made me to? keep, keep ~ secret from my <guardian>,
      relationship with my teacher/coach/tutor, dating my teacher, give me alcohol/drinks/drugs/weed/vodka,
      ask if i be a virgin, ask about my period/bra/body
    4: >-
      nobody/they/people will/would not? understand,
      buy/send/give me gifts/presents/money/robux/vapes/alcohol/credit, second/secret phone,
      want/ask to meet <end>/up/at/me/in, go see/meet him, discord, roblox, snapchat, omegle,
      online boyfriend/friend, ask for <image>, send more, get in trouble, go to jail/prison, break up the family,
      text/message me at/late, in his twenties/thirties/forties/fifties/20s/30s/40s/50s, much/lot older,
      twice my age, on cam/camera, camera on, call me sexy/hot,
      man/guy/someone/stranger/person from/on the? internet/online/instagram/insta/tiktok/snap/telegram/fortnite,
      he/boyfriend/who be <adult_age> <end>/years, come/go to his house/flat/room/place/hotel alone
