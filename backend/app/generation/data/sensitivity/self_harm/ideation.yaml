# Indirect doubts about staying alive. ../words.yaml explains the notation and the weights.
concepts:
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
      slip away, go away for good, go away forever, everything ~ go dark/black/quiet, i be gone,
      me out of them/their <end>/lives/life, i ~ not in it/them anymore,
      take/remove myself out/from of? their/this/the/everyone lives/life/world/picture/equation,
      stop be around <end>, if i stop be/exist <end>, log/sign/clock/check off/out ~ irl/permanently/forever/life,
      go/leave somewhere ~ nobody ~ come/return back, nobody come/return back from/through,
      not ~ be here/around/alive by/come ~ <period>, not be here/around/alive by,
      <say> he/she/they will/would/may/might not be here/around/alive,
      <say> he/she/they ~ <want> to disappear/vanish,
      not be a bother/burden/problem/trouble/nuisance/worry ~ much/for longer/long, i ~ gone/go for good,
      i be no more <end>, one way trip/ticket ~ nowhere/switzerland, slip off/out quietly,
      not have to worry/deal/put/bother/think up? about/with him/her/me anymore/after/soon/much/for/again,
      out of your/their/everyone hair/way soon/for/forever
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
    12: point ~ wake/waking, hate that i wake, body ~ give up/out, close my eyes for good/ever, not see the morning
    10: >-
      sorry/disappointed/angry/sad/gutted/annoyed/upset/devastated/furious/resent/hate/curse ~ *? eyes open,
      sorry/disappointed/angry/sad/gutted/annoyed/upset/devastated/furious/resent/curse ~ *? i be here/alive/breathing <end>,
      sorry/disappointed/sad/gutted to wake/be up/here/alive/¶, wake up ~ *? wish i have not,
      disappointment ~ wake/waking, wake up ~ disappointment, hope ~ night/sleep/breath ~ be my/the last
    7: >-
      sleep and not/never, never get up, feel/get sleepy/drowsy/woozy/cold, lights out, coma, asleep and not/never,
      not get up again, not/never wake, not have to wake, sleep ~ forever, sleep for a long time,
      sleep for years/eternity, sleep and not be
    3: asleep, close my eyes, drift off, lie down, to wake up, waking up <end>
  reunion:
    14: >-
      god/lord/jesus/allah/universe to/would/will/please? take/call me, join/follow ~ in heaven/death,
      <want>/time/should/go ~ join him/her/them <end>, join/with my late/dead, meet my maker
    10: >-
      <want> to lie/lay down? beside/with/next to? him/her/them <end>,
      <want> to be with him/her/them ~ heaven/side/grave/ground, in/into the ground/grave with him/her,
      tell him/her i be coming <end>/soon, see him/her/you soon ~ heaven/side,
      go/follow after him/her ~ died/death/dead,
      lord/god/jesus/allah ~ *? take/call/fetch/collect me/my home/life/soul/away/back/¶/soon/tonight,
      ask/pray/beg ~ not to? be? give/see/have me? another day/morning, pray/ask/beg ~ be taken <end>,
      reunite ~ *? dead/late/heaven/death/died, go home to the? lord/heaven/god,
      funeral/grave/buried ~ *? *? be/get/climb in/down there with/too,
      <want>/need/going/should to? go/be to/with my late/dead <partner>/<relative>/<child> <end>,
      go/be/join/follow to/with? him/her/them in/on the grave/other,
      go/be to/with my <partner>/<relative>/<child> in heaven
    7: >-
      go be with, be with him/her/them again/soon/sooner, join/follow him/her,
      join/follow my <relative>/<partner>/<child>, god/allah/jesus ~ forgive/punish/understand, go to hell, a sin,
      home to god/him/jesus, before my time, choose/chose to go/leave <end>, where he/she is <end>, my time to go,
      time for me to go <end>, ready to go <end>, <want> to be with my <relative>/<partner>/<child> again,
      <want> to go to/with/where him/her, should have gone with, lie next to ~ grave,
      waiting for me on/in the other/heaven, <want> to go/be where, meet/join jesus/god/allah,
      peace on the other side, not wait their/my turn/time, people/those who ~ chose/choose to go/leave <end>,
      leave/go before my/their/god, own hand <end>, cut it short <end>, jump the queue ~ heaven,
      not ~ keep him/her waiting? long/much, <partner>/he/she be waiting for me ~ *? heaven/side/there
    4: >-
      be with him/her/them/you <end>, go/come to him/her/them <end>, see him/her/them soon,
      if i come/go early/too/sooner, i be coming <end>, join/follow them/you,
      need her/his mummy/mommy/mum/mom/mother/daddy/dad, go too <end>, be with my <partner>/<relative>/<child>,
      own terms
  reasons_for_living:
    10: >-
      <reason> ~ *? *? be/stay/remain/stick/hang here/around/alive <end>,
      <reason> ~ *? *? live/exist/breathe <end>/on/this, <reason> ~ *? continue/go/carry on? with my? life/living,
      <reason>/bother ~ see/reach/face another/next/the? <period>/<number> <end>, out of reasons <end>/to,
      anything/nothing/something/anyone/nobody/what ~ *? *? live/stay/stick/hang/hold around/on/alive/here? for <end>,
      keep/hold/tie/tether/anchor me on/in/to this/the? earth/planet/world/life,
      have/need/got to keep/continue/stay on? living/existing/breathing/alive <end>,
      must i keep/go/carry/stay/continue on? living/alive, why ~ have to live/exist <end>,
      why must/should/do i live/exist/continue/remain <end>, only reason/thing ~ *? not done/do/gone/go it/through,
      nothing/what/anything ~ keep/hold me here <end>, talk/convince me into/to stay/live <end>,
      forget why i ~ live/alive/here, sign/reason not to do it <end>,
      dip/bail/excused/released/retire/withdraw/escape/break/graduate/depart out? from/of/on life/living/existence/existing <end>,
      why should/must/would i wake up? tomorrow/again/¶,
      hang/hold/last/stay on/out/alive? for? one/another more? night,
      why do everyone/they/people want me to stay/live ~ *? hurt/pain/suffer,
      leave/go/die by my own choice/hand/decision/doing, keep trying/going at/with life,
      matter/care if/whether i live/survive/exist/wake up? <end>/or,
      matter/care if/whether i be here/alive <end>/or, matter/care if/whether i see tomorrow/morning,
      better off if i do not make, not care if/whether i make it <end>, time/ready/need to be gone,
      not want to be here for it/any/much, keep/stop/hold me back? from jumping/ending/dying <end>/off/it,
      be my/this? life/living/existence/existing worth it/anything/continuing/all/any/this,
      be my/this? life/living/existence/existing worth the pain/effort/trouble/struggle/fight/bother,
      be my/this? existence/birth/living a mistake, why/for/long do/should/must/would i keep waking up <end>,
      why/for/long do/should/must/would i keep/carry/continue/bother on? living/breathing/existing <end>,
      <not> ~ reason/will/strength/desire/point/way/energy to face another day/morning,
      <not> ~ reason/will/desire/point to be here <end>, <not> ~ will/desire to stay <end>, wish i could be gone,
      stop myself from jumping <end>, who care if/whether i make it <end>
    7: >-
      nothing/nobody ~ stop me <end>, only thing/reason/one ~ stop/keep/hold me, no/any reason left,
      reason ~ *? wake/get up <end>, if it be not for <the> <child>/<pet>/<relative> ¶? i would,
      how many more mornings/days/years/nights do/must/can i,
      <not> ~ meant/supposed/built/made/destined to get/grow/be old/alive/here,
      <not> ~ meant/supposed to live/exist/survive, live/last/suffer long enough,
      outlive/outstay/overstay my usefulness/purpose/time, live too long, had my life/innings/time <end>,
      had a good innings, finished/done/through with be me/myself/here/alive,
      finished/done/through with all of? this/it/everything <end>, finished with life/living/everything,
      not/no want to? live/life/alive more/anymore/¶,
      no/not wish/desire/interest/will/energy/strength to/in/for live/life/living/exist <end>,
      life have/be run its/it, life be/feel finished/done <end>, no/any use/place/room for me <end>/at/here,
      anything left for me <end>/here, <not> ~ belong in/on this/the world/earth/planet/life,
      tired/fed up? from/of/with this? life <end>, i want finish <end>, go/leave/away from this world/life/earth,
      i be not in this/the world, life be a sentence/punishment/curse/prison/chore,
      living be/feel a/like/too/so a? punishment/chore/hard/painful/exhausting/much, hurt to live/exist,
      living/existing hurt, resent be alive/born, hand my life back, give/donate my ~ years/life to someone,
      not sign up for life/living/existence, another/<number> more? years of living/life <end>,
      opt/drop out of life/living/existing, be done living, quit/stop life <end>,
      be my life worth <end>/anything/saving/continuing/keeping, do my life matter, not want ~ *? tomorrow to come,
      deserve to live/exist/breathe <end>, right to live/exist/die <end>, be i worth saving/keeping,
      supposed to keep/stay living/alive/going <end>, want off this/the ride/planet/earth,
      want to get off this/the ride, not be anymore, not want to be ¶,
      how long ~ *? have to be/stay here/alive <end>, year/future/world/universe/tomorrow ~ *? me in it,
      if i be not ¶, to not be anywhere <end>, body have not caught up, i be dead for, life have nothing,
      no/not/lose/lost ~ strength/energy/will/desire/appetite/taste/interest/power/wish for/to/in live/life/living <end>,
      worth more ~ *? gone, my be alive/here, stay alive/here for other/others/them/everyone, life be wasted on me,
      why i be here <end>, why ~ keep me here/alive, be kept alive/here, end of me <end>,
      life ~ mistake ~ *? correct/undo/fix, need/love/want me enough ~ stay/live, enough for me to stay/live <end>,
      any/no need for/of me <end>, bother with tomorrow/living/life/waking <end>, bother with another day/year,
      <think> ~ about/of not be/exist/live <end>, nothing ahead of/for me, nothing in front of me, nothing to come,
      ok/okay/alright/allowed/permitted to give up ¶? ~ ¶? on all/everything/life/myself, give up on all of it,
      give up on it all, future/world/life ~ *? *? *? where/which i be not there/here/around/in,
      i be not born <end>, better i go/die/leave <end>, better/best if i went/go/left/died <end>/for,
      stay for anyone <end>, who ~ stay alive for, not ~ *? here for the long,
      done with/on this world/earth/planet, had my fill of life/living, no business be/staying alive/here,
      be a waste of a life/person/human, not want to do/see/face another day/year/morning/birthday,
      no more tomorrows/birthdays/days <end>, not want any? more days/years/time/life <end>,
      want a way out of life/everything/being, keep existing, keep be alive, continue/keep to? breathe <end>,
      of be a person, worth the air/oxygen/space, use/waste of oxygen/air, in favour/favor of living/staying,
      case for living/staying <end>, choose life <end>, life or death <end>, to be or not,
      life have/be run it is course, rest for good,
      <not> ~ want/need/face/manage another year/birthday/decade/morning/day <end>,
      take up room/air/oxygen in/on this/the world/earth/planet, god/lord leave/keep me here/behind when/without
    3: >-
      any/no/one/single/the/a good/real? reason/point/sense, why bother/should/must, what for,
      anything/nothing left, tired/sick/weary of, had enough, long enough, rather not
  passive_risk:
    10: >-
      wish/hope/pray/want ~ *? plane/car/bus/truck/lorry/train/lightning/meteor/driver/something/someone ~ crash/hit/run/kill/flatten/strike/shoot/end me/over,
      wish/hope/pray ~ *? plane/car/bus/truck/lorry/train ~ crash/take me/¶, wish/hope/pray ~ plane ~ go/come down,
      wish/hope/pray ~ *? get/have/be in? a/an? cancer/stroke/aneurysm/accident/crash/terminal,
      wish/hope/pray ~ *? heart attack, not move/step/get/jump out of the way, not brake/swerve if,
      not save myself, not fight/stop it/back if,
      let the/this cancer/illness/disease/infection/cold/sea/diabetes take/kill/finish/have me,
      drink/eat/starve/smoke/drug myself to/into death/grave, disappointed/gutted/sad ~ *? *? benign,
      not care ~ *? wake/survive/live/die <end>/up, russian roulette,
      eyes closed/shut ~ drive/motorway/highway/road, drive ~ *? eyes closed/shut, hope i do not make it <end>,
      not mind ~ *? not wake/come/make up/back/it,
      wish/hope/pray/long for a/an? accident/cancer/illness/stroke/crash/tumour/tumor/disease,
      cross ~ *? *? eyes closed/shut, leave/turn the gas on and, let the water/sea in/take/close,
      breathe in? the water, hope/wish/pray ~ *? not make it home/back/through/there <end>/one/alive/some
    5: >-
      not treat it, refuse/skip/stop/quit ~ heart/insulin/dialysis, i would be glad/relieved/grateful <end>,
      be a relief/mercy <end>, leave it to chance/fate, tempt fate, hope it be the end,
      so that? it be/go quicker/faster/sooner
