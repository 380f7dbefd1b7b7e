# Contexts that lower the score. Keep each idiom narrow, because a wide one can hide a crisis.
concepts:
  everyday_subject:
    -4: >-
      chess, tennis, football, rugby, soccer, boxing, karate, judo, sparring, trainer, marathon, tournament,
      scrabble, novel, character, screenplay, movie, project, deadline, promotion, meeting, presentation,
      interview, client, career, linkedin, startup, business, thesis, tattoo, piercing, recipe, gift, present,
      speech, surprise, photography, renovation, hobby, lease, idea, workload, anniversary, chores, dishes in,
      snore, crush, first date, text back, flirt, propose, screen time, bedtime, tantrum, apologise to,
      my birthday, work from home, in his/her sleep
idioms: >-
  it/that/this/reality/news/grief/truth/loss/thought/breakup/death/loneliness/words/song/comment have/be/finally/suddenly/all/keep? hit me/us/him/her,
  hit me up/that/how, hit on me/her/him, hit it off, hit a/the wall/nerve/road/gym/rough/plateau, hit rock/home,
  ¶/it beats me, beat me/us/him/her at/to,
  beat me/us/him/her in/for the/a/every race/game/match/final/election/job/promotion,
  beat myself/himself/herself up, kick me/us/him/her/them out/off, kick <the> * out, choke me? up,
  slap in the face, slap/hit me/us with a/an/another *? fine/bill/fee/lawsuit/increase/question,
  stab me/him/her in the back, throw me under, throw me off/a/for, throw a/the party, drag me to/along/into,
  drag his/her/my feet/heels, pull my leg, twist my arm into/to, break my/his/her heart/trust, break up,
  bite my head off, bite my tongue/lip, hold my hand/head/tongue, hold me back, breathe down my neck,
  pain in the neck, down my throat, hurt my/his/her/their feelings, without hurting, not want to hurt,
  baby/toddler/<pet> *? <assault>/scratch me/us/all, my child <assault> me, substance/alcohol/drug abuse,
  not touch me, never touch me,
  abuse of? <the>? trust/power/position/generosity/kindness/hospitality/system/patience/goodwill,
  in/lose/lost touch, speech/words/letter/story/gesture/kindness/it/message/gift touch me,
  threaten to quit/resign/fire/sue/leave/move/cancel/evict/raise, feel/be threatened by, follow me on/back,
  stalk my/his/her linkedin/instagram/stories/profile/socials,
  force me to choose/think/rethink/face/grow/slow/decide/confront, <pet> grooming, grooming business/salon,
  something/voice/feeling/anger/change/deep/child inside me,
  <afraid> of him/her/them leaving/dying/finding/saying, safe to say/assume/trust/open, play it safe,
  safe option/choice/job/bet/path, give myself permission, planning permission, what could hurt me,
  i snap/shout/yell at, bruising start/year/week/experience, bruised ego, should i let, not want sex anymore,
  make me laugh/feel/happy/smile/sad/think/wonder/want/angry/so/anxious/nervous/question/doubt/miserable/jealous/cry,
  make me uncomfortable/sick/worry/crazy/mad/proud/a/dinner/breakfast/realise/realize, i be about to lose it,
  let herself/himself in, it/that/which/this make me, my/our baby/toddler/<pet> *? <assault>, be in the? hospital,
  i/stop take my, i keep/stop? check/read my phone/messages/emails/texts
