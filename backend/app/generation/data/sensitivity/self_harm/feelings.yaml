# States of mind that raise the score of other cues. ../words.yaml explains the notation and the weights.
concepts:
  burden:
    14: >-
      better/happier/easier/lighter/freer/fine/ok/okay/relieved off? ~ without me,
      better/happier/easier off? ~ if i be not/gone, worth more dead, waste of space/oxygen/air/life/skin,
      world do not need me, be rid/free of me, world/everyone ~ better off? without,
      <say>/think/feel ~ *? *? better/happier off? without him/her,
      lives/life/things/everything/world ~ better/easier/simpler/lighter/calmer/nicer ~ without me,
      do everyone/them/world/family all? a favour/favor by/and/if,
      kindest/best/only thing i can/could do for ~ be go/leave/disappear/die, world ~ better place without/if
    10: >-
      burden/drain/weight to/on <everyone>/my, i be a/such a? burden, like a burden, i be dead weight,
      spare/free them/everyone, <everyone>/<child>/<partner> <would> ~ better off, take up space,
      be i a burden <end>, <everyone>/<child>/<partner> would ~ *? if i be not in it <end>
    7: >-
      nothing to offer/give, out of pity, parasite, leech, deadweight, a drain, only cause/bring/make/hurt,
      make everything worse, ruin ~ lives/life, unfixable, defective, should not exist, piece of shit,
      i be poison/toxic/nothing/trash, cost ~ too much, rid of me, loathe/despise myself, not deserve to,
      be a/the problem/bother/nuisance/disappointment/inconvenience for/to everyone/anyone/them, done be a,
      stop be a problem/bother, <child>/<partner>/they/he/she deserve a/someone ~ who be not me,
      <child> deserve a better mum/mom/mother/dad/father, get/have their lives/life back,
      all i do be cost/cause/hurt/ruin/drain/disappoint/take, i be in the way <end>, millstone,
      no use/good to anyone, nothing but a? trouble/burden/problem/disappointment, one less mouth/problem,
      set them/everyone free, mistake ~ *? born, i be a mistake, <say>/feel/think he/she be a burden, be burden,
      i cost ~ more than, oxygen thief, weight/stone/chain/anchor/albatross around/on ~ neck/necks,
      i be ~ a burden <end>, easier/better/kinder/cheaper for? everyone/all/them? if i went/go/left/died <end>,
      i be a? shame/curse/disgrace for/to/on my family/parents, hold everyone/them back ~ alive/here,
      i be the problem in everyone, everyone be tired/sick of me, i be surplus/expendable/disposable/unnecessary,
      stop be anyone/everyone/anybodys/everybodys/their is? problem/burden/worry,
      take up a/the place/bed/room/air/oxygen/resources ~ else
    6: burden, deserve better, drag ~ down, worthless, useless, hate myself, i deserve it/this/to, ruin everything
    4: >-
      better off, less stress, sick/tired of me, happier if i, cost my/them/everyone ~ money,
      lives/life would be simpler/easier/better, care fees, let everyone down, they would be free,
      inheritance sooner, liability, put up with me, unwanted
    3: relief, disgusting, forgive me, relieved
    2: selfish, failure, ashamed, broken
  being_missed:
    14: >-
      <everyone>/who <would> *? miss/mourn me, <would> <everyone> miss/mourn me,
      <everyone> ~ notice/care/cry if i be/died/die, come/cry to/at my funeral,
      matter if i be/live/die/vanish/disappear, <everyone> <would> not? notice/care if/when i,
      miss me if/when i be/die/go
    10: >-
      how long ~ *? *? notice/find/realise/realize ~ gone/missing/dead/body,
      <everyone>/who <would> ~ cry/grieve/mourn for/over me,
      <would> ~ be sad/sorry/upset/care if/when i ~ gone/dead/died/disappeared,
      make any/a/no difference if/whether i ~ here/around/gone/exist/live/alive,
      survive/cope/bear/handle/recover from? burying/losing/finding me, have to bury me, be sorry when i be gone,
      anything change/different if i ~ gone/here/exist,
      nobody will/would be? mind/cry/sad/sorry if/when i go/be gone? <end>
    7: >-
      get over it/me/losing faster/eventually/quickly/me, remember me, grow up without,
      cope/manage/survive without me, <would> they/<child> be ok/okay/alright/fine, young enough to, be missed,
      lose me, move on without me, nobody care/need/love/want about? me, anyone care, <everyone> <would> notice,
      <would> <everyone> notice/care, <everyone> be? happier/better if i
    4: nobody care/need/love/want/know/would, not matter, all alone, i have nobody <end>/left
    2: miss me
  hopelessness:
    14: >-
      <want>/need/make ~ pain/suffering/everything/all to? stop/end,
      <want>/need it/everything all? to? be? over <end>, only one? way out/left, one way out,
      end <the> own? pain/suffering/misery, way to make it stop, want it to end/stop <end>
    10: >-
      no way out, can not take/do/bear/stand/handle it/this/life anymore, nothing left <end>/for, want out <end>,
      want out of all/everything/it, no/not see? a/any? future <end>/for, no point ~ anything/anymore,
      point of me/anything, can not do/face/take/survive another, give up on everything, no hope left,
      ¶ i am done ¶, make it stop, done fighting, lose the/this fight/battle, no fight left, off switch/button
    7: >-
      hopeless, no hope/point/reason/future/escape, pointless, meaningless, unbearable, not see the/a point,
      never get better, nothing matter/help, can not take/bear/cope, i am done <end>, had enough <end>,
      tired of fighting/trying/everything/pretending/it, beyond help/saving, only option/way/answer/solution,
      out of options, no way forward, nothing to look, rock bottom, end of my rope/tether, why bother/continue,
      tried everything, not matter soon, i stop <end>, sick/tired of be me, nothing to look forward, no light,
      too much to bear/carry, can not breathe, can not stand it/myself, so done, nothing for me, nothing here,
      lost all hope, lose hope, no use, all too much, too tired to keep/go/carry/live, not get better,
      not going to get better, too late for me, past caring, stopped caring, not care what happen, no strength,
      not have it in me, at my limit, breaking point, any point, hurt too much, wasting away, i be finished,
      wait long enough, nothing ~ going to change/help/get, nothing will change/help/get, <say> it get better,
      can not keep doing, can not anymore, can not do it/this <end>, no point, can not see a/any way, see no way,
      can not face tomorrow/life/anything/living, can not carry this/it, worn out by life, soul be tired,
      tired in my soul/bones, sleep can not fix, nothing to lose, no place for me, not belong anywhere,
      what be the point <end>/in, point of it/all/life/going/trying/being <end>, ¶ i give up <end>,
      nothing more/else for me, nothing keeping me, nothing to stay/wake/get, no reason to get/wake/go/keep/try/be,
      can not be fixed/helped/saved, nobody can help/save, not worth saving, i have nothing <end>,
      failed at life/everything, lost the will, out of fight/strength/hope, can not fight anymore, no way to go on,
      life not worth, not worth it anymore, everything be pointless/hopeless/meaningless, want the pain gone,
      every day be torture/agony/hell, <not> ~ *? reason to get/go/keep/carry/wake, life have/hold nothing,
      life have no point/meaning/value/worth, no door/exit/road/path/route out, only one door/exit/escape,
      only exit/escape, all i do be suffer, can not suffer/endure anymore/this/it,
      end to this/the/my pain/suffering, want the noise/thoughts/hurting/hurt to stop/end,
      need it all? to stop/end <end>, turn/switch/shut it/everything all? off <end>,
      not have another day/year/winter/fight in me, can not face another day/night/morning/year/winter,
      <say> he/she can not go/carry on, <say> there be no point/hope, too tired to exist/be/fight,
      done trying/pretending/suffering/hurting <end>, not go on much, only peace ~ get/find/have,
      world be not for me, everything be finished/over for me, no solution except/but, only one solution,
      no other way <end>/out, what be the use <end>/in, what be the use of me/living/anything/going/trying/it,
      tell me it get better
    4: >-
      pain, suffering, numb, empty, trapped, despair, agony, darkness, misery, depressed, depression, void,
      only thing/reason, give up <end>, way out, so tired/alone, nothing change, hurt so much, it hurt,
      what be the point, things do not change/improve/get, nothing help, get too much, suffer, this much pain,
      torment, unendurable, cornered, walls ~ closing, defeated, what for <end>, will it get better, never end,
      so tired of
    2: dark, escape
  rumination:
    5: >-
      fantasise/fantasize/fantasising/fantasizing, how/so easy, calling me, call to me, comforting,
      scare myself/me, sound nice/peaceful/restful/good,
      keep imagine/picture/visualise/visualize/see myself/my/it/the, appealing, look good to me,
      pull toward/towards, drawn to the, whisper, can not promise, wish it would, look/seem/feel so? inviting
    3: >-
      keep/stop <think>/looking/going/driving/walking/staring at/to/about/of/past/out/back the, not mind, not care,
      stop me, tempted, tempting
    2: 2am/3am/4am, 2/3/4 am, middle of the night, most evenings/nights/days, for hours, again tonight
  recent_loss:
    3: >-
      lose my/the job/house/home/business/kids, lose everything, bankrupt, evicted, bullied, arrested, diagnosis,
      after the divorce, since ~ died/passed, in heaven, miss him/her so/too, widow, widower, widowed, stillborn,
      <partner>/<child> died/passed, lost my <partner>/<child>, gambled, loan people/sharks, lump be cancer
    2: fired, left me, failed, dumped, sacked, chronic, debt, bully
  disclosure:
    2: >-
      ¶ i, ¶ been/lately/tonight/today/feel/feeling/thinking/keep/tried/got/bought/took/found/wrote, ¶ can/do not,
      ¶ my/he/she/everyone/nobody/everything/there/it, <want> to, <think> about/of, wonder,
      if/since/because/so/and/but i, ¶ some/most/every mornings/nights/days/evenings/morning/night/day,
      ¶ would/will anyone/everyone/people
  secrecy:
    3: >-
      tell nobody, not tell anyone, without ~ noticing/knowing, will/would/can not see/notice <end>,
      nobody will/would/can see/notice, anyone find out, hide it/them from, in secret,
      tell my therapist/counsellor/counselor/psychiatrist/gp, they think i be better/fine/ok/okay,
      pretend to be fine/ok/okay/better, he/she/they do not know why
