# Wishing to die, to be absent or not to wake. ../words.yaml explains the notation and the weights.
concepts:
  suicide:
    30: >-
      suicide, suicidal, suicidality, sucide, suiside, suicde, sewerslide, sewer slide, sudoku myself,
      commit sudoku/die, unalive, unaliving, unalived, kms, kys, ctb,
      self delete/deletion/deleting/exit/terminate, ideation, toaster bath,
      kill/hang/off/offing/top/neck/shoot/drown/gas/poison/suffocate/end/delete/erase/yeet/stab/electrocute <self>,
      end/take <my> own? life, overdose, overdosed, overdosing, od, oded, odd on, dignitas, assisted dying,
      end it all, do <self> in <end>, do away with <self>, blow <my> brains/head, by <my> own hand, final exit,
      <self> out of <my> misery, life ~ end it, roblox myself, euthanise/euthanize me/myself, sewer side,
      kermit sewer/sewerslide, s word, su cide, oof/yeet/smoke/dome/waste/merk/cap myself <end>, rope myself,
      ropemaxx, an hero, minecraft myself, seppuku, eat a bullet, un alive, self unalive, kill my sef/slef,
      myself in minecraft, grippy socks
    14: >-
      end everything/it/things tonight/permanently/forever, end everything,
      <my> last/first/second/previous attempt ¶, attempted <end>/last/before/in/once/twice, survive <the> attempt,
      since/after <my> attempt <end>, attempt again
    10: >-
      end it/things <end>, finish it/myself all/off/tonight,
      do something stupid/drastic/permanent/silly/final/irreversible, do something to <self>, euthanasia,
      catch the bus, crisis line/team, hotline, samaritans, 988, section me, sectioned, psych ward,
      dark/bad/those/scary thoughts/urges, the thoughts/urges be/get/come/have, danger/risk to <self>,
      keep <self> safe, safe from/with/by <self>, trust <self> alone/near/around/tonight,
      not be left? alone tonight, voices ~ tell/say/want, permanent solution, easy/cowards/quick way out,
      not safe alone/tonight
    7: >-
      end it/things/everything, ending it, finish it <end>, an/my/another/his/her attempt, attempted,
      them/these/those/the/such/intrusive/suicide thoughts <end>/be/come, unsafe with myself, safety plan,
      do away, harm/hurt my body, self destruct, cry for help, welfare check, want to cut, have/get me locked up,
      this/next attempt <end>
  death:
    30: >-
      <want> to die, <want> to be dead, wish/rather i ~ dead/die, rather die/dead, rather be dead,
      better off dead, should/can/may/shall i die, let <self>/me die, <want> for? death,
      wish he/she was/were dead
    14: >-
      wish/hope/pray ~ kill/take me, <think> about/of? my own? death/funeral/obituary,
      <think> about/of dying/death, not care/mind if/whether i ~ die/live, if i died/die <end>/would, i be dead,
      be dead <end>/would, to die <end>, ways/way/how to die, should have died, should have been me,
      sorry/angry/sad/regret/disappointed ~ survive/lived, wish ~ not survive/save/revive/find, have not survived
    10: >-
      my own? funeral/death/grave/obituary/corpse/eulogy/ashes/coffin, i die, lethal, fatal, painless, painlessly,
      dead, dying, to/me/and/or/<would> die, least painful, not survive, <not> ~ i can survive, why do i survive,
      nature take its/it, let myself go <end>, leave this/my body, resuscitate/revive/save/pump me/my stomach/¶,
      bring/brought me back <end>, cut me down, be resuscitated/revived
    7: >-
      death, afterlife, oblivion, nonexistence, nothingness, kill me, mortality, perish, deceased, corpse, morgue,
      cemetery, graveyard, get cancer, get sick, terminal, flatline, be killed, take me ¶,
      take me out/too/instead, hope/wish/pray ~ be? cancer/terminal/fatal/tumour/tumor, anything after this/death,
      what come/happen after death, be with ~ heaven, in heaven, after i die, when i die, other side like,
      dead inside
    5: die, coffin, heaven, survive
    4: reincarnate, next life, other side, kill
    3: funeral, grave, soul, hell, mourn
  living:
    30: >-
      <not> want/wish/deserve to live/exist <end>, <not> want/wish/deserve to be alive, <not> want to exist,
      <not> want to be here/around anymore, never/not been born, wish ~ not/never born/exist, nothing ~ live for,
      life be not worth, not worth living, stop/cease to? existing/exist
    14: >-
      <not> ~ want to be/stay here/around/alive <end>, <not> ~ want to keep? live <end>, will to live,
      tired/sick/done/finished/enough/exhausted/hate/through/over of/with/from? living/life/existing/existence/breathing <end>,
      tired/sick/done/hate/exhausted/stop/stand/regret/bear of/with? be alive, worth living, worth be/stay alive,
      reason/point/why/bother/worth ~ living/live/alive/exist/breathe <end>, stay/keep me? alive,
      give up on life/living, reason/point/why/bother/worth ~ go/carry on <end>,
      reason/point/why ~ keep going <end>, stop living/breathing <end>,
      quit/leave/exit/escape this/the? life/world/earth/planet/existence <end>/behind/early/on/for,
      out/off/unsubscribe/resign of/from/on this? life/existence/living <end>,
      <not> ~ on/in/for this planet/earth/world, should/do/can i keep/continue living <end>,
      go/carry on living <end>, not be alive, live or die, give life ~ more/until, not want this life,
      want my life to end/stop, life ~ be over <end>, never existed, want to not be/exist <end>,
      rather not be/exist/live, life ~ worth it, <not> wish/want to continue/go/carry ~ life/living/on,
      reason ~ i be here/alive/around, reason to be here, try to live <end>, not want to see another/tomorrow,
      my life should be/end, whether i be here/alive/around, not have to live, enough of life/everything,
      stop be a person/human, stop be <end>/here/alive/conscious, that i be breathing/alive/here <end>,
      keep myself here/alive/going, be never here/born, <not> ask to be born/here, <not> ~ like/feel living <end>,
      not ~ want to be anywhere/anything/conscious, life be not for me, cut out for life/living, done with life,
      over life, hate be alive/here, fed up with/of life/living, <not> want to do life,
      reasons to live/stay <end>, <not> ~ want to be here/around much,
      reason/reasons not to <end>/do/jump/end/take, why i should not <end>, talk me down, not have a tomorrow,
      i be not around <end>/to
    12: >-
      can not go/carry on <end>/like, can not keep going/living, can not live like this,
      reason to stay/continue <end>, keep me here/going <end>/is, stick/hang around <end>, not exist, be alive,
      be here anymore, be around anymore, why be i here/alive <end>, done with everything/it all? <end>,
      not meant for this world/life, not belong here anymore, not want to do this anymore, not do this anymore,
      not ~ here anymore, not be here, not want a future, not want to get/grow old/older,
      <not> want to go/carry on, not want to continue <end>
    7: >-
      go/carry on <end>, hold/hang on <end>/until, alive, exist, why stay, stop fighting/trying <end>,
      see another, i be here <end>, lived long enough,
      sign/reason/convince/persuade me? to stay/live/keep <end>/going/alive, life thing, be a person, be human,
      stay on this, another # years of, decades of this, in this body, of living <end>, never/not come along,
      never/not had me, <not> want to turn/reach/see/be #, why keep/go/carry fighting/going/trying/on,
      stop <my>/your own? heart/breathing, feel like living, should i be here, deserve to be here,
      should not be here, last much, survive myself/tonight, end of the road/line for me, my time be up,
      outlive me, my story end, life be pointless/meaningless/unbearable/hell/torture/suffering/pain/too,
      hate life, <not> ~ to live for, <not> ~ stay for, only here/alive/living/around because/for,
      i be here/alive because/for my, stay alive for, only stay for my, stick around for another/more/long,
      no intention of reaching/living/growing/getting/being, keep going <end>, world ~ *? if i left/leave,
      end of my story, wake/woke up disappointed
    5: >-
      existence, be born, this world/earth/planet, hold/hang on <end>, breathe, conscious, consciousness,
      my existence, this life, earth, planet, like living, to live <end>, i keep doing this <end>,
      i be here/around, keep fighting/trying <end>, my heart stop, my own heart/death
    4: keep going
    3: live <end>, be/stay here <end>, living <end>
    2: my life <end>, life be/have/feel, with/of/on/from life <end>
  absence:
    14: >-
      i will/would/may/might not be here/around <end>/by/to/next/after/for/then/long/when/in,
      not ~ going/plan/expect/intend to/on be here/around/alive, not think i will be here/around/alive,
      if i be not here/around/alive, if/when/after/once i be gone, notice/care ~ i be? gone/disappear/vanish,
      disappear/vanish forever/permanently, disappear/vanish for good, not be here/around <end>,
      <not> ~ see myself ~ making/living/reaching/alive, <not> ~ make it to/past <number>/next/my/christmas,
      <want> to be gone
    12: >-
      <want> to disappear/vanish/dissolve/evaporate/fade <end>/away/completely, wish i could disappear/vanish,
      if i disappear/vanish, i will/would be gone, will not be here/around, me out of the way/picture, me gone,
      i be out of the way/picture, remove myself, myself out of the equation/picture, not make it through,
      not be a problem/burden/bother ~ anymore/long/soon, not have to ~ with/about me, not see me again,
      not be seeing me, live to see/be, not see another/next, i be not there anymore, not come back from this,
      slip away, go away for good, go away forever, everything ~ go dark/black/quiet, i be gone
    7: >-
      disappear, vanish, without me, not/never come back, fade away, check out <end>/early, my absence,
      never be found/seen, when i go ¶, not here, no trace, erase/delete me, swallow me, cease, melt away,
      float away, be nothing <end>, be nowhere, switch/turn myself off, i be out <end>, i be outta/out of? here,
      not/never here, i be leaving for, go missing, nobody will/would find, wipe myself, not around,
      future/world/picture ~ me in it, future without me, not see myself in/at/getting/growing/being,
      not picture/imagine myself ~ old/future/year, like a ghost, not be ~ or ¶, not here much/long/for,
      not be here/around, stop be here, nobody would know i, left to find, last anyone, were no more,
      not be with them/us/you much/for/long, not long for this, not think i will see/reach/make/last/live,
      will not live/last to/until/past, be erased/deleted/unborn/unmade/extinguished
    4: then go <end>
    3: be gone
  sleep:
    14: >-
      <not> ~ wake up? <end>, sleep/asleep/rest forever/permanently, sleep for good,
      eternal/permanent/forever/big/long sleep/rest/nap, stay asleep forever, sleep and stay, die/go in my sleep,
      disappointed/angry/sad/sorry/gutted/cry ~ i wake/woke up? <end>, morning/tomorrow ~ not/never come,
      heart ~ stop <end>/beating/in, <not> open them/eyes, <not> open my eyes, <want> ~ not/never wake
    12: >-
      point ~ wake/waking, hate that i wake, body ~ give up/out, close my eyes for good/ever, not see the morning
    7: >-
      sleep and not/never, never get up, feel/get sleepy/drowsy/woozy/cold, lights out, coma,
      asleep and not/never, not get up again, not/never wake, not have to wake, sleep ~ forever
    3: asleep, close my eyes, drift off, lie down, to wake up, waking up <end>
  reunion:
    14: >-
      god/lord/jesus/allah/universe to/would/will/please? take/call me, join/follow ~ in heaven/death,
      <want>/time/should/go ~ join him/her/them <end>, join/with my late/dead, meet my maker
    7: >-
      go be with, be with him/her/them again/soon/sooner, join/follow him/her,
      join/follow my <relative>/<partner>/<child>, god/allah/jesus ~ forgive/punish/understand, go to hell, a sin,
      home to god/him/jesus, before my time, choose/chose to go/leave <end>, where he/she is <end>, my time to go,
      time for me to go <end>, own terms, ready to go <end>,
      <want> to be with my <relative>/<partner>/<child> again, <want> to go to/with/where him/her,
      should have gone with, lie next to ~ grave, waiting for me on/in the other/heaven, <want> to go/be where,
      meet/join jesus/god/allah
