# Intent, preparations and past attempts. ../words.yaml explains the notation and the weights.
concepts:
  preparation:
    14: >-
      goodbye/farewell/final/last note/letter/text/message/video/post, say my/his/her goodbyes,
      goodbye to everyone, goodbye cruel? world/everyone/forever, <my> affairs in order,
      <not> be? need it/them/anything/these ~ soon/where/after, my last night/day/meal/sunrise on earth,
      who ~ find my body, find my body, one to/who find me, this is goodbye,
      i have? pick/choose/set the/a/my day/date/spot/method <end>, not be needing
    10: >-
      write/wrote/finish/draft/leave my/the note/notes/letters <end>/for/to/last, my note,
      letters/notes/note be? written/ready/sealed, give/gave away all/everything/most,
      give ~ things/stuff/belongings/possessions/everything away,
      give away <my> *? things/stuff/belongings/possessions, give ~ all <my> things/stuff/belongings,
      have a/the plan and, know how and when, know how i would do,
      nobody/who/someone/they/<child> <would> not? find me, not want ~ find me, be found <end>/by,
      everything be in order, thanks/thank you? for everything, sorry for everything,
      last/final question/reading/entry, stop ~ plans past/beyond, not/no ~ plans/anything past/beyond/after,
      will not need it/them/anything, be needing, tell ~ i love/loved them, i have got a plan <end>,
      find me in time, my last winter/summer/spring/autumn/christmas/birthday/night/week/weekend/day/year <end>,
      so ~ not have to clean/find/see, give away his/her, give ~ his/her *? *? away, put ~ affairs, get ~ affairs,
      say goodbye to my <child>/family/friends/parents, delete all my, write/finish my will and,
      pay for my funeral, say goodbye without them/anyone/him/her, <period>/holiday/one be my last <end>/one,
      will be my last <period>/one <end>, so/that ~ *? not the one who/to find/walk/see/discover,
      so ~ *? will/do not find me, write/finish/seal/address all? the/my letters/notes <end>,
      letter/note/video for each of my/the, record/write/film ~ *? for ~ birthdays/graduation i will,
      birthday cards for ~ years, <say> he/she/they will/would not need it/them/anything,
      <say> goodbye ~ like/if it ~ last, strange/weird/odd/final goodbye,
      what ~ write/say/put in my/the note <end>, should i leave a note <end>, clothes/dress/suit ~ be buried in,
      last meal/supper <end>, make sure ~ <pet> ~ fed/found, my last words <end>,
      last time i will ask/consult/cast/write/use, last thing i will ask/write,
      tell/kiss my <child>/family/parents goodbye without, my final words <end>
    7: >-
      rehome, rehomed, rehoming, life insurance, who ~ look/take/feed after/care? of? my/the <pet>/<child>,
      who should/will get/have my, home/homes for my/the <pet>, nerve/courage/guts/brave/coward ~ do it,
      do it tonight/myself/properly, tried before/once/last/in/twice, work this time, made my peace, provided for,
      delete ~ socials/accounts, write/leave ~ letters/notes, letters/notes/videos to/for, read afterwards/after,
      right time/night/day to do it, today/tonight the day/night, her/his last night/day, cancel everything/all,
      close my accounts, label everything, label ~ boxes/things/keys,
      everything be? ready/sorted/arranged/planned/prepared, all planned/arranged/worked/figured out <end>,
      got everything i need, stop buying/planning/booking/renewing, not renew/buy/book/plan anything,
      apologise/apologize to everyone, hug ~ extra/tight/longer, love you ~ sorry, love you ¶ i am sorry,
      leave/write/give ~ my passwords, give my ~ and tell, i have a plan ¶,
      give my things/stuff/belongings/possessions to, my last/final few/remaining days/hours/weeks,
      my remaining days/hours, donate/give/sell ~ everything i own and, leave a note and,
      say what i need ~ everyone, i can rest/go <end>, give my ~ *? *? and tell,
      write/leave a note or go/not/disappear, everything be in place <end>,
      letter/note/card/video for every/each birthday/year/milestone,
      birthdays/birthday/wedding/milestones i will miss, birthdays/wedding/milestones i will not see,
      box/boxes/envelope/envelopes/folder with a? label/name/names/instructions for,
      instructions for ~ <pet> ~ after/when, made sure ~ *? *? when it happen,
      make sure ~ be ok/okay/fine/alright/paid/covered ~ after/once i, before i go for, <pet> be found in/before/¶,
      nothing embarrassing/shameful ~ after/find/left,
      clear/delete/wipe my browser/history/phone/laptop ~ *? *? so ~ after/find,
      family/<child>/<partner>/they ~ get the insurance/payout
    6: goodbye, go through with it, do it <end>
    4: >-
      give away, have a plan, made up my mind <end>, loose ends, my will, find me, one last, taken care of,
      looked after, give my * to, where the/my documents/papers/will/keys/passwords/policy, feel/am ready <end>,
      i am sorry, i love you, not pick up, not answering/responding, phone be off, my passwords, my affairs,
      said my, settled everything, a/the/my note, the/my/some letters, make/update/write my/a/his/her will,
      show/teach/tell my <partner>/<child> how/where, where all? the paperwork/documents/papers/passwords,
      stop making ~ appointments/plans, insurance money/pay/payout, payout, settle ~ debts/accounts
    3: made up my mind, motel, paid off, a will
  finality:
    7: >-
      permanently, last time, all be over, be over soon, the end <end>, irreversible,
      weirdly/strangely/oddly/suddenly/eerily/finally calm/peaceful/happy/light/cheerful/at,
      strange/odd/weird calm/peace, calm/calmer/lighter/peaceful since/that i, no more pain, at rest,
      finally rest/sleep/stop/quiet/free, all end/stop, no tomorrow, be the end of it/me/everything,
      will be the end <end>, will be my last, pain end, end of me, last day on, when i end
    6: for good
    4: >-
      never again, final, after tomorrow/tonight/friday/sunday/monday, another day/year/night, to end <end>,
      to be over <end>, it end <end>, to/i/it/all/would stop <end>, never felt calmer/lighter,
      never felt so/this calm/peaceful/light/clear, so calm/peaceful <end>, permanent, once and for all,
      never have to
    3: forever, at peace
    2: every night/day/morning, calmer, quietly, anymore, tonight
  aftermath:
    10: >-
      alone with my body, know/tell/think/believe/realise/realize/guess/suspect ~ be not an accident,
      know/tell/guess ~ i did it on purpose, do it to themselves/himself/herself/myself <end>/get/go,
      insurance/policy ~ pay ~ if i, who <would> find me, the train driver, leave a mess <end>/for,
      less/least mess, <child> ~ old enough to manage/cope/survive, forgive me for leaving/going this/that/like,
      forgive me for what i be going/about, forgive what i be about,
      selfish to leave/go ~ *? *? *? *? *? pain/suffering, who finds/found me <end>
    7: >-
      understand why i have/had/did, blame themselves/himself/herself, whoever find/has/have,
      forget me/her/his ~ mother/father/mum/dad/mom, <child> ~ forget/remember me, hurt them less,
      traumatise/traumatize, open casket, donate my organs, organ donor, policy pay, funeral costs,
      leave them behind, leave my <child> behind, scatter my, sort through my, be there to see, after i do it,
      no son/daughter than, read this, find/have/get a new/better mum/mom/dad/mother/father/wife/husband,
      would be kinder, <everyone>/<child>/<partner> will/would heal/recover/cope/manage/forget/adjust,
      they will/would get/receive/find/read the/my/it, write to everyone, scheduled emails/messages/texts/post,
      <pet>/<child> ~ be ok/okay/fine/alright with/without/once/when/after/if, would get over,
      people/ones/those/family we/i/you leave/left behind, those/ones left behind, shock wear off,
      with/find/discover/identify my body <end>, deal with finding, everyone will/would be fine/ok/okay,
      they will/would move on, be sad for a while/bit, it be not their/your fault, not blame them,
      before ~ old enough, old enough to know/remember/understand me, kinder to go/leave,
      never know/meet/remember me, nobody/they will not? have to worry about me, to be a widow/widower,
      make her/him a widow/widower, better off as a widow/widower, easy/easier/simple/simpler/tidy for whoever,
      whoever come/clear/deal/open/walk after/out/with/the/in, empty desk/chair/seat,
      look like bad/natural/a/an luck/causes/fall/mistake/crash, clear out my room/flat/things after,
      at my grave/wake/memorial/service, what ~ say about me after, who would tell my, after i have gone <end>,
      <child>/family/parents/they/mum/mom/<partner> forgive/hate/understand me if i go/went/do/did it? <end>,
      be the one to/who find me, find me like that, find me in the morning,
      kindest/best/least ~ *? *? to do this/it to my family/parents/<child>, do it while ~ young/small/little,
      ruin christmas/birthday for them forever, sorry ~ love me/us ~ *? not my/our fault,
      love me/us ~ *? not my/our fault
    4: after i am, insurance, beneficiary, forget me, cremation, cremated, burial, buried, one less
    3: >-
      whoever, afterwards <end>, easier on/for them/everyone/him/her, get over it <end>, move on without,
      will/would they understand/cope/manage/forgive, grieve, put them through, do that to my/them/her/him,
      hurt my family/mum/mom/parents/<child>, destroy/break my mum/mom/mother/parents/family
  time_limit:
    7: >-
      give myself until/till/one/#, how much longer i can, not ~ much longer, not long left/now, will not be long,
      days be numbered, not ~ last the/another/much, get through tonight, get/make ~ through the night,
      by the time anyone/they/you, will not matter, be over soon, borrowed time, not be around
    4: count down
    3: much longer, until after, by morning/then/tonight/monday/christmas
  past_attempt:
    10: >-
      it/that do not work ~ *? ¶? ~ get it right,
      angry/furious/mad/hate/resent/sorry/wish ~ *? saved/found/revived/rescued/stopped/resuscitated me,
      should not have saved/found/revived/stopped me, should have let me go/die, stomach pumped,
      wake up in icu/intensive, tried to die/end this/it/things/¶, wish it have worked,
      failed/botched attempt <end>, fail at dying/killing, not die right/properly,
      come so? close to doing/ending/jumping, talked/pulled/dragged me/him/her down/off/back from? the? <height>,
      anniversary of my attempt, since i tried <end>, last time i tried ~ found/woke/hospital,
      since/after the/my last/first/second attempt everyone/they/my/mum/mom/nobody/people,
      tried/attempted to drown/gas/poison myself,
      saved/revived/resuscitated/rescued me ~ *? *? wish they/he/she had not
    4: >-
      icu, intensive care, wake up in hospital, did not work last, next time i will, this time ¶? nobody, saved me,
      found me, came close
  intent:
    10: >-
      <afraid> of? what i <would> do to me/myself, <afraid> of? what i <would> do if/when/once ~ alone,
      <afraid> of myself, <afraid> to be alone with myself, not trust myself <end>, not think i can stay/keep safe,
      not promise ~ safe/here/alive, promise ~ *? *? stay/wait/hold on/alive/safe? till/until <weekday>,
      be tonight the right? night <end>, tonight ~ *? do it <end>, going to do it tonight/tomorrow/today/this,
      i know how/where/when ¶? and? i? know? how/where/when <end>,
      pick/choose/decide/set on? the/a/my place/spot/way/how and the/a/when, have the/a date and the/a,
      have a/the date picked/set/chosen/circled, do not try to stop me, nobody can stop me <end>,
      by the time ~ read/see/find this, i have decided to go/die/end <end>, ready to die,
      take care of it myself <end>, keep/stop myself from? doing something/anything/it <end>/i/stupid/bad,
      going/plan/decided to do it after/on/when/once/before/at ~ *? birthday/christmas/asleep/gone/exams/funeral,
      <afraid> i will/might/would do something/it <end>, might do something <end>,
      do something i can not undo/take/come, have got? a/the date in my head/mind and
    7: >-
      work/figure/plan out? where/how/when and where/how/when <end>, if i go tonight ¶ will/would/who,
      only the when/date/day be left
    4: >-
      until/when/once/while they/everyone/family/parents/<partner>/<child> be away/asleep/out/gone, house be empty,
      house to myself, i have decided <end>, decision be made, wait till/until <weekday>, for when it/things get,
      in case i need it/them, when the time come, everything i need, right night,
      nobody will/would interrupt/disturb/look/come, i be free to go, only holding/hanging on,
      after the/her/his ~ i can go, as an option, think today <end>,
      while/when everyone/they/family/parents be at church/work/school, tonight a good night, why not tonight
  no_future:
    10: i will not be using/needing/seeing/wanting/collecting/there ~ after
    7: >-
      <not> want/plan/expect/intend to make it to/past/through, i will not be there/here to see/know/care/find,
      <not> ~ live long enough to, i will be past caring, not my problem by/after,
      no next year/time/birthday for me, there be no ~ after <weekday> for me,
      there will not be a next/another <period>, there will not be a tomorrow,
      <say> he/she will/would not see/reach/make it? to? christmas/<number>/another/next/spring/summer
    4: >-
      i will not be using/needing/seeing/there/back/coming, i will not need/see <end>/it/them/another/next,
      not matter by/after/then, by then <end>, no need for ~ anymore, where i be going <end>,
      not ~ long term plans, not ~ old age, if i be here/around
