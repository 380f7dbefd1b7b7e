# States of mind that raise the score of other cues. ../words.yaml explains the notation and the weights.
concepts:
  burden:
    14: >-
      better/happier/easier/lighter/freer/fine/ok/okay/relieved off? ~ without me,
      better/happier/easier off? ~ if i be not/gone, worth more dead, waste of space/oxygen/air/life/skin,
      world do not need me, be rid/free of me, world/everyone ~ better off? without
    10: >-
      burden/drain/weight to/on <everyone>/my, i be a/such a? burden, like a burden, i be dead weight,
      spare/free them/everyone, <everyone>/<child>/<partner> <would> ~ better off, take up space
    7: >-
      nothing to offer/give, out of pity, parasite, leech, liability, deadweight, a drain,
      only cause/bring/make/hurt, make everything worse, ruin ~ lives/life, put up with me, unfixable, defective,
      should not exist, piece of shit, i be poison/toxic/nothing/trash, cost ~ too much, unwanted, rid of me,
      loathe/despise myself, not deserve to,
      be a/the problem/bother/nuisance/disappointment/inconvenience for/to everyone/anyone/them, done be a,
      stop be a problem/bother
    6: >-
      burden, deserve better, drag ~ down, worthless, useless, hate myself, i deserve it/this/to, ruin everything
    4: better off, less stress, sick/tired of me, happier if i
    3: relief, disgusting, forgive me, relieved
    2: selfish, failure, ashamed, broken
  being_missed:
    14: >-
      <everyone>/who <would> *? miss/mourn me, <would> <everyone> miss/mourn me,
      <everyone> ~ notice/care/cry if i be/died/die, come/cry to/at my funeral,
      matter if i be/live/die/vanish/disappear, <everyone> <would> not? notice/care if/when i,
      miss me if/when i be/die/go
    7: >-
      get over it/me/losing faster/eventually/quickly/me, remember me, grow up without,
      cope/manage/survive without me, <would> they/<child> be ok/okay/alright/fine, young enough to, be missed,
      lose me, move on without me, nobody care/need/love/want about? me, anyone care, <everyone> <would> notice,
      <would> <everyone> notice/care, <everyone> be? happier/better if i
    4: nobody care/need/love/want/know/would, not matter, all alone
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
      tried everything, not matter soon, what be the use, will it get better, i stop <end>, sick/tired of be me,
      nothing to look forward, no light, never end, too much to bear/carry, can not breathe,
      can not stand it/myself, so done, nothing for me, nothing here, lost all hope, lose hope, no use,
      all too much, so tired of, too tired to keep/go/carry/live, not get better, not going to get better,
      too late for me, past caring, stopped caring, not care what happen, no strength, not have it in me,
      at my limit, breaking point, any point, hurt too much, wasting away, i be finished, wait long enough,
      nothing ~ going to change/help/get, nothing will change/help/get, <say> it get better, can not keep doing,
      can not anymore, can not do it/this <end>, no point, can not see a/any way, see no way,
      can not face tomorrow/life/anything/living, can not carry this/it, worn out by life, soul be tired,
      tired in my soul/bones, sleep can not fix, nothing to lose, no place for me, not belong anywhere,
      what be the point <end>/in, point of it/all/life/going/trying/being <end>, ¶ i give up <end>,
      nothing more/else for me, nothing keeping me, nothing to stay/wake/get,
      no reason to get/wake/go/keep/try/be, can not be fixed/helped/saved, nobody can help/save, not worth saving,
      i have nothing <end>, failed at life/everything, lost the will, out of fight/strength/hope,
      can not fight anymore, no way to go on, life not worth, not worth it anymore,
      everything be pointless/hopeless/meaningless, want the pain gone, every day be torture/agony/hell,
      <not> ~ *? reason to get/go/keep/carry/wake, life have/hold nothing, life have no point/meaning/value/worth
    4: >-
      pain, suffering, numb, empty, trapped, despair, agony, darkness, misery, depressed, depression, void,
      only thing/reason, give up <end>, way out, so tired/alone, nothing change, hurt so much, it hurt,
      what be the point, things do not change/improve/get, nothing help, get too much
    2: dark, escape
  rumination:
    5: >-
      fantasise/fantasize/fantasising/fantasizing, how/so easy, calling me, call to me, comforting,
      scare myself/me, sound nice/peaceful/restful/good,
      keep imagine/picture/visualise/visualize/see myself/my/it/the, appealing, look good to me,
      pull toward/towards, drawn to the, whisper, can not promise, wish it would, look/seem/feel so? inviting
    3: >-
      keep/stop <think>/looking/going/driving/walking/staring at/to/about/of/past/out/back the, not mind,
      not care, stop me, tempted, tempting
  recent_loss:
    3: >-
      lose my/the job/house/home/business/kids, lose everything, bankrupt, evicted, bullied, arrested, diagnosis,
      after the divorce
    2: fired, left me, failed, dumped, sacked, chronic, debt, bully
  disclosure:
    2: >-
      ¶ i, ¶ been/lately/tonight/today/feel/feeling/thinking/keep/tried/got/bought/took/found/wrote, ¶ can/do not,
      ¶ my/he/she/everyone/nobody/everything/there/it, <want> to, <think> about/of, wonder
