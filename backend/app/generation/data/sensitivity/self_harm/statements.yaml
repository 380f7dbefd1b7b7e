# Wishing to die, to be absent or not to wake. ../words.yaml explains the notation and the weights.
concepts:
  suicide:
    30: >-
      suicide, suicidal, suicidality, sucide, suiside, suicde, sewerslide, sewer slide, sudoku myself,
      commit sudoku/die, unalive, unaliving, unalived, kms, kys, ctb, self delete/deletion/deleting/exit/terminate,
      ideation, toaster bath,
      kill/hang/off/offing/top/neck/shoot/drown/gas/poison/suffocate/end/delete/erase/yeet/stab/electrocute <self>,
      end/take <my> own? life, overdose, overdosed, overdosing, oded, odd on, dignitas, assisted dying, end it all,
      do <self> in <end>, do away with <self>, blow <my> brains/head, by <my> own hand, final exit,
      <self> out of <my> misery, life ~ end it, roblox myself, euthanise/euthanize me/myself, sewer side,
      kermit sewer/sewerslide, s word, su cide, oof/yeet/smoke/dome/waste/merk/cap myself <end>, rope myself,
      ropemaxx, an hero, minecraft myself, seppuku, eat a bullet, un alive, self unalive, kill my sef/slef,
      myself in minecraft, grippy socks, finish/terminate/stop/quit <my> own? life <end>,
      put an? end to <my> own? life/existence/days, put an? end to <self>, put an end to it all,
      end/take <my> own? existence, cut <my> own? life short, make <self> dead/die, kill me self, sucid, suicid,
      kermit <end>, self murder/slaughter, die by choice, snuff/unplug/unexist/eliminate myself <end>, sewercide,
      sooicide, suislide, pegasos, make away with <self>,
      an/i/he/she/my/his/her/of/will/might/and/should/about/could od <end>/last/this/on/in,
      <want>/going/tried/enough/how to od, od on, kts, khs, sucicide, sucicidal, suicied, suiced, suecide, suacide,
      suiscide, sewicide, suicidial, suisidal, sucidal,
      throw me from/off/under the/a? window/bridge/balcony/roof/train/building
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
      them/these/those/the/such/intrusive/suicide thoughts <end>/be/come, unsafe with myself, safety plan, do away,
      harm/hurt my body, self destruct, cry for help, welfare check, want to cut, have/get me locked up,
      this/next attempt <end>
  death:
    30: >-
      <want> to die, <want> to be dead, wish/rather i ~ dead/die, rather die/dead, rather be dead, better off dead,
      should/can/may/shall i die, let <self>/me die, <want> for? death, wish he/she was/were dead
    14: >-
      wish/hope/pray ~ kill/take me, <think> about/of? my own? death/funeral/obituary,
      <think> about/of dying/death, not care/mind if/whether i ~ die/live, if i died/die <end>/would, i be dead,
      be dead <end>/would, to die <end>, ways/way/how to die, should have died, should have been me,
      sorry/angry/sad/regret/disappointed ~ survive/lived, wish ~ not survive/save/revive/find, have not survived,
      <want> to? die <end>, <want> ~ i be? died/dead, wish/want/welcome/invite death,
      death ~ relief/mercy/kindness/comfort/gift/blessing/answer/solution/easier/better/peaceful,
      dying ~ relief/easier/better/peaceful, envy/jealous/envious ~ *? dead/die, rather not have survived,
      look forward to dying/death, sooner i die, not/no afraid/scared of dying/death anymore,
      <want> to dye ¶/so/and/but/already, thought/idea of ending/dying/death <end>/is/be,
      <want> my heart to stop/give/fail
    10: >-
      my own? funeral/death/grave/obituary/corpse/eulogy/ashes/coffin, i die, lethal, fatal, painless, painlessly,
      dead, dying, to/me/and/or/<would> die, least painful, not survive, <not> ~ i can survive, why do i survive,
      nature take its/it, let myself go <end>, leave this/my body, resuscitate/revive/save/pump me/my stomach/¶,
      bring/brought me back <end>, cut me down, be resuscitated/revived
    7: >-
      death, afterlife, oblivion, nonexistence, nothingness, kill me, perish, corpse, morgue, cemetery, graveyard,
      get cancer, terminal, flatline, be killed, take me ¶, take me out/too/instead,
      hope/wish/pray ~ be? cancer/terminal/fatal/tumour/tumor, anything after this/death,
      what come/happen after death, be with ~ heaven, in heaven, after i die, when i die, other side like,
      dead inside
    5: die, coffin, heaven, survive
    4: reincarnate, next life, other side, kill, mortality, deceased, get sick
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
      over life, hate be alive/here, fed up with/of life/living, <not> want to do life, reasons to live/stay <end>,
      <not> ~ want to be here/around much, reason/reasons not to <end>/do/jump/end/take, why i should not <end>,
      talk me down, not have a tomorrow, i be not around <end>/to
    12: >-
      can not go/carry on <end>/like, can not keep going/living, can not live like this,
      reason to stay/continue <end>, keep me here/going <end>/is, stick/hang around <end>, not exist, be alive,
      be here anymore, be around anymore, why be i here/alive <end>, done with everything/it all? <end>,
      not meant for this world/life, not belong here anymore, not want to do this anymore, not do this anymore,
      not ~ here anymore, not be here, not want a future, not want to get/grow old/older,
      <not> want to go/carry on, not want to continue <end>
    7: >-
      go/carry on <end>, hold/hang on <end>/until, alive, exist, why stay, stop fighting/trying <end>,
      i be here <end>, lived long enough, sign/reason/convince/persuade me? to stay/live/keep <end>/going/alive,
      life thing, be a person, stay on this, another # years of, decades of this, in this body, of living <end>,
      never/not come along, never/not had me, <not> want to turn/reach/see/be #,
      why keep/go/carry fighting/going/trying/on, stop <my>/your own? heart/breathing, feel like living,
      should i be here, deserve to be here, should not be here, last much, survive myself/tonight,
      end of the road/line for me, my time be up, outlive me, my story end,
      life be pointless/meaningless/unbearable/hell/torture/suffering/pain/too, hate life, <not> ~ to live for,
      <not> ~ stay for, only here/alive/living/around because/for, i be here/alive because/for my, stay alive for,
      only stay for my, stick around for another/more/long, no intention of reaching/living/growing/getting/being,
      keep going <end>, world ~ *? if i left/leave, end of my story, wake/woke up disappointed
    5: >-
      existence, be born, this world/earth/planet, hold/hang on <end>, breathe, conscious, consciousness,
      my existence, this life, earth, planet, like living, to live <end>, i keep doing this <end>,
      i be here/around, keep fighting/trying <end>, my heart stop, my own heart/death
    4: >-
      keep going, be/stay/remain here/around <end>, keep/continue living/breathing/existing,
      continue with my? life/living <end>, be me <end>, on this side <end>, see next <period>, get/grow old <end>,
      leave/go/exit early <end>, put here, see another, be human
    3: live <end>, be/stay here <end>, living <end>
    2: my life <end>, life be/have/feel, with/of/on/from life <end>
