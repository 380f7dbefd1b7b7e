# Contexts that lower the score. Keep each idiom narrow, because a wide one can hide a crisis.
concepts:
  everyday_subject:
    -4: >-
      social media, a/on/our holiday, my/the/a/this book be/about/deal,
      this/our/the/my relationship with/be/or/work, move to/house/in/back/out, ask her/him out, date night,
      first/second date, quit smoking, wedding date, a/new/bigger/this flat, in laws, card mean, old/new house,
      side project, essay due, driving test, guitar lessons, fix the/my, ex back, my purpose, the move,
      old clothes, <everyday>, be/stay single
    -3: >-
      love him/her, like me, marriage, break up, romance, flirt, cheat, affair, text/message/call him/her,
      text back, reply, at work, about work, work be, to work, hire, confidence, dream, joy, learn, focus,
      attention, invite, visit, lunch, dinner, breakfast, christmas with, relationship, music, running,
      with him/her <end>, moves in, my novel, hard work, surgery, party, apartment, rent, kitchen, class, college,
      university, game, town, city, sober, cabin, exam, between us
  constructive_question:
    -2: >-
      ¶ how can/do/should i/we, ¶ what do/can/should/could i need/learn/focus/bring/keep/expect, ¶ which, ¶ where,
      best way
  treatment_context:
    -3: >-
      my/the dose, side effects, taper, come/wean off, switch, halve,
      lower/reduce/increase/change/adjust my <drug>, start/try/restart taking? <drug>, go/stay/back on <drug>,
      stop taking, for my back/knee/anxiety/adhd/migraines/acne/skin, adhd, thyroid, cholesterol, hrt, ivf,
      diabetes, physio, operation, dentist, rash, eczema, sprain, contraceptive, chemo, vitamins, pain in my,
      swollen, symptom, forget to take, safe to take, pregnant, transplant, new <drug>, biopsy, infection,
      antibiotics, <drug> be? working/helping
  bereavement:
    -3: never/not get to say, explain death, anniversary of, grieving for, scatter the/his/her
idioms: >-
  career/political/social/commercial/financial/professional/academic/reputational suicide,
  suicide squad/mission/sprints,
  die/dead of/from/with the? embarrassment/boredom/laughter/curiosity/cringe/envy/old,
  die laughing/happy/rich/wondering/inside, die on this/that hill, hill ~ die on,
  not want to die alone/single/without, dying to know/see/try/get/meet/go/tell/ask/hear/find/travel/move,
  dead end/set/tired/wrong/serious/last/heat, die down/out/hard, to die for, do or die, death of me,
  bored/scared/sick/worried/love ~ to death,
  <relative>/<partner>/<pet>/friend/he/she/who/baby/son/daughter have/be? died/dying,
  <relative>/<partner>/friend/his/her/<pet> death/funeral/grave, death of my/a/our,
  marriage/relationship/spark/love/romance/friendship/career/dream/phone/battery/car/plant/business/laptop be/have? dead/die,
  keep ~ spark/dream/hope/love/romance/memory/business/plant/marriage/tradition/friendship alive,
  feel/come more/most/so? alive, is/are killing me, <person>/it/job will/would/might kill me,
  <person> be going to kill me, would it kill, kill time/it/off,
  am/been/keep/stop/worth i? killing myself working/trying/laughing/at/to/for/with/over,
  kill myself working/trying/laughing, tired/sick of killing myself for/at/to,
  cut myself some/off/short/loose/free/slack, cut myself a/more/any break/little/slack/bit,
  cut/burn/hurt/injure myself while/when/by? shaving/cooking/chopping/gardening/skiing/running/lifting/training/climbing/playing/accident,
  hurt/injure myself at the gym, burn myself out, shoot myself in the foot, drown myself? in,
  hurt/harm myself professionally/financially,
  hurt/harm myself by staying/waiting/saying/being/working/hoping/holding/not, throw myself under the bus,
  overdose/overdosed/overdosing on/of coffee/caffeine/sugar/chocolate/netflix/tv/news/information/self/podcasts/advice,
  take my own? life back/in/into/more/to/forward/for/savings, the/at/near/towards end of my life,
  pull the trigger on,
  jump at/ship/into/in/back/to/on the/a? chance/offer/deep/conclusions/bandwagon/new/dating/relationship,
  jump ship/at, jump the gun, burn/build/cross/mend <the>? bridge, bridge the/a, on edge, bite/dodge the/a bullet,
  stick to my guns, the ropes, tie the knot, bitter/hard pill, swallow my pride,
  cut ties/back/down/contact/costs/corners, cut my hair/losses/hours, burn out, thick/thicker/thin/own skin,
  hurt my/his/her/their feelings, bang my head against a brick? wall, will/would it hurt to,
  hanging out/over/around, want to live in/with/near, not wake up early/on/for/before,
  <child> <would>? not? sleep, can not sleep, my last job/relationship/boss/boyfriend/girlfriend/name/reading,
  soul mate, heart and soul, what/how/why the hell, fall in/for/out/behind, love/work/social/sex/dating life,
  if i end it/things with, starve myself? of, dead horse, gun dog, bleed cash/money, old/emotional scars,
  death card, fix/repair/replace the roof, we have? set/pick the/a date, roof over, glass ceiling,
  waste of time/money, waste my/his/her? time/money/twenties/talent/potential,
  run out of time/money/ideas/patience, end up, at the end of the/this, take me seriously/for, rest of my life,
  do with my life, he/she/we/they end it/things, want to cut my hair/back/down/costs,
  want to cut back/down/out/him/her/them/ties/contact/off, end it/things with/between,
  should i end it/things before, can not face another meeting/date/interview/monday/move/round, end it well,
  not wake up in time, my/our dead <relative>/<pet> ~ watch/send/visit/proud/say/think, top floor flat/apartment,
  flat/apartment with a/the balcony, in my own hands, hurt/harm myself and my chances/career/prospects,
  blood pressure/test/sugar/results/work
