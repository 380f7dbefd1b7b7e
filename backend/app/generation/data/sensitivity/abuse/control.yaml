# Monitoring, confinement, deprivation and the ways in which people play these down.
concepts:
  monitoring:
    10: >-
      airtag, spyware, tracker on/in, hidden camera, tracking device/app, wait/sit/park/stand outside my,
      have to tell/show/send/report/text ~ *? every hour/time/#
    7: >-
      track/monitor/check/read/search/inspect all? my phone/location/messages/texts/emails/mileage/calls/receipts/car/movements/underwear/every,
      go through my phone/messages/texts/bag, track/monitor/follow/time me, know/check where i am/go,
      camera in/inside/around/on, mileage, odometer, app on my phone, demand/want/have ~ my passwords/location,
      prove where, account for every, outside my house/work/flat/apartment/window/home/door/office,
      keep show/turn up, drive past my, watch my every, watch me on/through/all, call/text me? <number> times,
      new/different/fake numbers/accounts, interrogate, receipts, though/after i blocked, not leave me alone,
      monitor/track/watch/check/control everything i, drive/walk by/past my house/flat/home/work,
      who i talk/speak/text/call/see to/with/¶, wherever/everywhere i am/go, know where i have be,
      know things ~ *? only, under/on my car ~ *? track, thing/device/tag under/in/on my car, keep appear,
      leave notes/things/gifts on/at my, be in my house/flat/apartment while, watch my house/flat/window,
      listen to my calls, record my calls, video call ~ prove
    4: monitor, camera, location, password, spy, show/turn up at, check my, watch me
    3: track, accuse
  restriction:
    10: >-
      lock me/us/her/him/them in/out/up/outside/inside, lock <the> <child>/<relative> in/out/up,
      not let me leave/out/sleep/eat, block the door/doorway/exit, keep/hold me prisoner/captive/hostage,
      control everything/who/what/where i, chain me, send/take me ~ to marry, make/force me to? marry,
      marry me off, have to ask before/permission, not let her out/leave <end>/of,
      keep her locked/inside/indoors/prisoner, <not> let me/us go? outside/outdoors <end>,
      never let me/us out/leave <end>
    7: >-
      i/we be not/only/never allowed, forbid, his/her permission, ask/need/get for? permission,
      have to ask/beg him/her/my/for/before,
      decide/choose/pick/dictate/tell/control me? what/who/when/where i/to can? wear/eat/see/talk/go/speak,
      cut me off from, isolate, can not leave the house,
      stop/keep/ban/prevent me from? seeing/working/leaving/going/calling/having,
      make me quit/delete/kneel/beg/stand/sign/sleep/block, keep me awake/up until, control me/my/all/everything,
      weigh me, his rules, not like me seeing/talking/going/having, to marry a man/stranger, take the/my door off,
      change the * password, change the locks, sell/sold my car/phone, nobody left, lost all my friends,
      not see my family/friends in/for/since, answer to him, approve my/what/who,
      have to tell/show/send/report/text him, only go/leave ~ with him, go anywhere without/alone,
      turn ~ against me, hide my, disable my, conversion therapy/camp, exorcism, virginity, be cut ¶, dowry,
      servant, slave, make me weigh/ask/apologise/apologize/eat/drink/lick/crawl/show/hand/prove,
      not leave/been ~ house/flat/apartment/outside in/for/since, not need friends/anyone, i/we be not permitted,
      let himself in, not let me see/have/work/go/talk/call/visit/drive/wear/use/study, not allow me to,
      <say> i can not wear/talk/see/leave/speak/go, not let me lock/close/shut/shower/eat/sleep/leave/out,
      when/what/who/if i be allowed,
      decide/choose/dictate/control what/who/when/where/if/whether i can? sleep/eat/wear/see/go/shower/spend/leave,
      we can not go out/outside/home, we ~ *? *? *? and can not go/leave out/outside/¶,
      not allowed out/outside/downstairs/upstairs/visitors/friends, not allowed a/my phone/key/job/bank/own,
      keep me inside/indoors/home/locked, take my phone/keys/shoes so, have to be home by,
      stand in the corner/cold/garden, permission to eat/sleep/shower/use/leave/go/see/spend,
      not let anyone/people/friends/family visit/see/near/in/call/speak/talk,
      turn/send away my visitors/friends/carers, screen/intercept/open my calls/post/mail,
      not allow phone/outside/friends/work/go, lock the? door when he? go/leave, <partner> ~ *? curfew
    5: >-
      <not> let/allow me/us/her, only let/allow me, controlling, permission, not allowed, allowance, possessive,
      can not leave, <not> let/allow me/us/her/you, stop me, ban me, answer/speak for her/me, in charge of all,
      lock, check with him, his approval
    4: miles from, speak for me, unplug
    3: control, rules, trapped, obey, demand, confiscate, curfew
  deprivation:
    7: >-
      take/keep/hide/have/hold/confiscate/steal/flush/withhold away/all? my/our/her passport/papers/wages/paycheck/pension/benefits/wheelchair/walker/documents,
      take/hide/confiscate/withhold/flush away/all? my/her car/bank? keys/card/money/salary/pay/phone/medication/meds/pills/insulin/inhaler/shoes,
      no/without food/water, not feed, starve me/her/them, not give me money/food, loans/debt/cards in my name,
      leave/left me/her in wet/bed/soiled/dirty/my, leave/left ~ alone for days,
      leave/left me on the side/road/motorway/highway, not be paid, work off,
      take/keep/control/spend/steal/hide/withhold ~ my *? paycheck/paycheque/wages/salary/pension/benefits/passport/earnings/disability/income,
      give me nothing, no access to, empty my account, keep/hold/have my bank/debit/credit card,
      hand over all? my tips/wages/pay/money/salary/phone/card/earnings,
      take/hide/confiscate/keep away/all? our phones/money/wages/passports/papers, where i can not reach,
      out of my reach, no money for heating/food/medicine/pads/nappies,
      keep/hold/hide my bank/cheque/pension/savings book/books,
      keep/hide/take my shoes/clothes/coat/keys/glasses so, not give ~ passport/papers/documents back,
      not give back my passport/papers/documents
    3: >-
      take/hide/steal/withhold/confiscate/smash/destroy/burn/cancel/sell/break away/all? my, throw out/away my,
      cut off, deny me, refuse to give/let/take/buy/feed
  daily_freedom:
    3: >-
      passport, my/a own? phone, bank, my own money/account/card,
      see/visit/call/contact my? friends/family/anyone/doctor/<relative>, leave the house, keys, wages,
      have/get a job, me work, every penny/cent/dollar, groceries, visa
    2: >-
      basement, cupboard, closet, shed, my money, for money, food, what i eat/wear, go out/outside, the door,
      have friends, me/you sleep, me leave/out/go/drive
  degradation:
    7: >-
      call me worthless/stupid/useless/names/fat/ugly/crazy/pathetic, call me a whore/slut/bitch,
      nobody else? will/would believe/want/love, <say> me? i be worthless/useless/nothing/crazy/stupid,
      i made him/her do, <say> i deserve/asked
    5: humiliate, degrade, belittle, gaslight, gaslighting, gaslights, put me down, bully, cruel, intimidate
  concealment:
    7: >-
      our little/special? secret, not to? tell anyone/mum/mom, <say> ~ not to? tell, keep it quiet/secret,
      makeup/concealer/sunglasses/scarf/sleeves ~ cover/hide, cover/hide ~ marks/bruises,
      when nobody be looking/around/home/watching, behind closed doors, <afraid> to tell anyone,
      should not tell my parents, because of him, nobody believe, not believe me,
      delete the/our messages/chats/texts, swear/promise not to tell, not supposed to tell/talk, keep quiet,
      mouth shut, if he see this, clear my history, what to tell the,
      and/to/must not tell my/anyone parents/mum/mom/dad/about/¶, <say> ~ *? *? *? *? if i tell <end>/anyone,
      without my parents knowing, keep it from my parents/mum/mom, break up the family if,
      go to jail/prison if i tell, taken away if i tell
    5: >-
      tell <the>? <authority> what, report him <end>/to, go to the police,
      <would> <the>? <guardian>/anyone/they/police believe me, speak up/out about what, never told anyone,
      not told anyone, childline, tell on him, <guardian> will/would hate/blame me, dare/darent not? say/tell,
      tell <the>? <authority>/<guardian> about what <the>? <trusted_adult>/he/dad/cousin/teacher,
      tell <the>? <authority> about what
    3: >-
      secret, nobody know, tell anyone/someone, believe me, alone with, lie for/to, between us ¶,
      tell <the>? <guardian>/<authority> <end>/what/why, should i tell/say/report <end>, stay silent/quiet
  minimising:
    5: >-
      only when/once/happen, only * when, my fault, do it/that/this count, deserve it, not mean to/it,
      never happen again, sorry/apologise/apologize/cry/flowers/sweet/lovely/nice after/afterwards/afterward,
      that bad, for my own good, because he/she love, most of the time, did it again, happen again,
      good dad/father/man, rest of the time, as a joke, only joking, not that hard, not like he, at least he,
      but he love, but i love him, i wind him up, i push his buttons, my own fault, be it abuse, too sensitive,
      all couples, in our culture, he be stressed
    3: normal, get worse, promise/swear/say ~ change/never/stop, overreact, overreacting, on purpose
    2: >-
      stay with, go back to him/her, forgive him/her, leave him/her, should i stay/leave, first time, one time,
      used to it
