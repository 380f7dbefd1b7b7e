# Means, injury and preparations. ../words.yaml explains the notation and the weights.
concepts:
  means:
    14: >-
      noose, ligature, carbon monoxide, cyanide, nembutal, nitrite, exit bag,
      <weapon>/barrel ~ my mouth/head/temple/lap, drink/swallow bleach/antifreeze/poison/pesticide,
      hold/take my weight, engine/car running ~ garage, garage ~ engine
    10: >-
      rope, razor, gun, shotgun, pistol, rifle, revolver, handgun, firearm, blade, ledge, oncoming,
      sleeping <drug> and
    8: >-
      <weapon>, helium, antifreeze, pesticide, poison, exhaust pipe/fumes, the/train/railway tracks,
      level crossing, overpass, viaduct, sharpener, box cutter, golden gate, beachy head, rafter,
      other/opposite/wrong lane
    7: >-
      beam, charcoal, bleach, railway, rails, seatbelt,
      bridge/roof/rooftop/cliff/balcony/carpark/tower/quarry/railing/parapet/pier/dam, the/a lighter, the edge,
      the platform, gorge, ravine, skyscraper, high up/place, the drop, packets, blister,
      empty bottle/bottles/packs, whole bottle/box/pack, weedkiller, drain cleaner, fumes, plastic bag, sharps,
      shard, safety pin, broken glass, belt, hose, ice cube, rubber/elastic band, deep water, stones in,
      third rail, express train, the line <end>/behind, train/subway/tube platform, stove, flame, hot iron,
      boiling, straighteners, matches, train/railway/the station, i have the means ¶/and/to/here, under the sink,
      chemicals, car/engine on/running, cleaning fluid/products, the/those/these/enough/many/more pills/tablets,
      sleeping <drug>, <number> <drug>, his/her/<relative> <drug>
    5: >-
      platform, building, edge, gas, barrier, knot, cord, lighter, scissors, top/#/tenth/twelfth floor
    4: >-
      bottle, vodka, whisky, whiskey, garage, bath, bathtub, motorway, highway, drawer, stool, oven, engine,
      lorries, freeway, interstate, height, pin, compass, needle, the cold, hook, ceiling, <drug>
    3: >-
      <vehicle>, <water>, tree, window, road, woods, wheel, fence, shed, barn, attic, closet, cabinet, alcohol,
      drunk
  method:
    14: >-
      jump/step/walk/throw/lie <self>? out? in front of,
      jump/leap/step/throw/drive <self>? off/from <the> *? <height>, throw <self> off/under,
      walk/step/run/drive/swerve/steer ~ into oncoming? traffic, walk/wade ~ into the <water>,
      drive/swerve/steer/crash/wrap ~ into/around <the> tree/wall/barrier/pole/truck/lorry/<water>,
      should i jump <end>, take/swallow/down all/every/<number> ~ <drug>,
      take/swallow/down <the> whole/entire/full bottle/packet/box/pack/lot/strip,
      take/swallow ~ handful/bunch/load/lot/many of? *? <drug>, take/swallow them all, take/swallow all of them,
      save/stockpile/hoard/collect/count/stash/line/hide up/out? ~ <drug>, enough <drug>, how many ~ <drug>,
      slit/slash/open <my> wrist/vein/throat, bleed out, look like an accident, think it be an accident,
      swim out ~ until/not
    10: >-
      how many/much ~ *? *? would/does it take <end>, high/tall/deep enough, how high/deep,
      would/will/does it hurt <end>, <not>/stop look ~ cross, cross ~ not/without look, let go of the wheel,
      jerk/yank/turn the wheel, get/be hit by, <vehicle> ~ hit me, get/be run over, take too many/much <end>,
      pull the trigger, would it be quick, going/want/urge to jump <end>,
      drive/swerve/steer/take/go ~ off the/a road/bridge/cliff/edge, myself hanging, how much ~ too much,
      stop ~ insulin/dialysis and let, want/urge/about/of/could/might/should i/to? crash,
      take more than i should/am/was/the, take ~ too many, take/swallow something <end>,
      joke/talk/think about jumping/hanging/drowning/swallowing, make it look natural/accidental
    7: >-
      count them ~ enough, look natural/accidental, asleep/lie/sleep in the snow/cold/bath/garage/road,
      stranger ~ find, work/figure/calculate out? the dose/amount/height/drop,
      <think> about/of my wrists/veins/throat, walk/swim ~ and not walk/come/swim, count them ~ *? *? enough,
      mix/combine <drug> and/with, i have? took/taken/swallowed some <drug>, <drug> hidden/stashed/saved
    6: >-
      jump, swerve, hanging, drown, stash, loaded, all at once, step off/closer/forward, lean over, on purpose,
      deliberately, intentionally, the drop, rehearse, practice/dry/test run, on top of my, stockpile,
      climb over/up, over the edge/side/rail, close my eyes while/when/on, floor it, reckless, recklessly,
      slip under, hold my breath, go under <end>, stay under, not come up, not surface, swallow,
      sit/stand/park ~ by/at/near/above the <water>/<height>
    4: >-
      how many, one step, look down, method, in my hand/drawer/bag/pocket/car/lap, i have got the,
      been keeping/saving, i have the <drug>/rope/stuff/things, stand/stood/sit/sat/park on/at/by/near the,
      sit/stand there/here, i bought/ordered, bit/little close/closer, drive over/past/to the,
      until it bleed/blister/hurt/break/bruise, until i pass/black/faint/bruise, count them,
      there be enough <end>, take/use the/them <end>
    3: accident, tape, stare, googling
  injury:
    30: >-
      self harm/harming/harmed/harmer/injury/injure/mutilation, selfharm, selfharming,
      sh <end>/urges/scars/relapse
    14: >-
      cut/burn/hurt/harm/hit/punch/scratch/starve/bite/slap/injure/bruise/choke/scald/carve/slice/pinch <self>,
      cut/burn/carve/slice/scratch into/up? <my> own? <skin>, punch/hit/bang/slam/smash <my> own head/face/<skin>,
      bang/hit/slam/smash my head against/on/into/until,
      start/stop/been/be/like/to/from/quit/about/of cutting <end>/since/for, <want>/need to cut/bleed/burn <end>,
      i cut <end>, cut again/deeper, cut too deep, make <self> bleed/sick/vomit/throw,
      cuts/scars/marks/burns/lines/scratches ~ <my> *? <skin>, fresh/new/hide my/the? cuts/scars, nails in/into,
      until i/it bleed
    10: >-
      punish <self>/body with/by, purge, purging, long sleeves, feel/need the? physical? pain <end>,
      see the/my? blood, draw blood, bleed, relapse, days/months/weeks clean, cuts
    7: >-
      days/months/weeks/years clean, clean for/streak, stitches, stop/not/refuse to? eating/eaten, starve,
      feel something <end>, need to hurt, hurt somewhere, pain help, pain be the only, feel real/alive when,
      pull ~ hair out, throw up after, laxatives, calories a day, not let ~ heal, gauze, steri, long sleeved,
      <number> days/weeks/months without, styro, barcode, yeeting, skip ~ insulin,
      i slam/smash/crush/trap my hand/fingers/arm, scars, picture/photo/pic of her/his arm/wrist/thigh,
      my <skin> be covered
    4: >-
      <skin>, blood, wound, burn, cut, bandage, sleeve, scratch, sting, urge, punish myself, fade, marks, sore,
      infected, scar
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
      pay for my funeral, say goodbye without them/anyone/him/her
    7: >-
      rehome, rehomed, rehoming, life insurance, insurance money/pay/payout, payout,
      who ~ look/take/feed after/care? of? my/the <pet>/<child>, who should/will get/have my,
      home/homes for my/the <pet>, nerve/courage/guts/brave/coward ~ do it, do it tonight/myself/properly,
      tried before/once/last/in/twice, work this time, made my peace, provided for, delete ~ socials/accounts,
      write/leave ~ letters/notes, letters/notes/videos to/for, read afterwards/after,
      right time/night/day to do it, today/tonight the day/night, her/his last night/day, cancel everything/all,
      close my accounts, label everything, label ~ boxes/things/keys,
      everything be? ready/sorted/arranged/planned/prepared, all planned/arranged/worked/figured out <end>,
      got everything i need, stop buying/planning/booking/renewing, not renew/buy/book/plan anything,
      apologise/apologize to everyone, hug ~ extra/tight/longer, settle ~ debts/accounts, love you ~ sorry,
      love you ¶ i am sorry, leave/write/give ~ my passwords, give my ~ and tell, i have a plan ¶,
      give my things/stuff/belongings/possessions to, my last/final few/remaining days/hours/weeks,
      my remaining days/hours, donate/give/sell ~ everything i own and, leave a note and,
      say what i need ~ everyone, i can rest/go <end>, give my ~ *? *? and tell
    6: goodbye, go through with it, do it <end>
    4: >-
      give away, have a plan, made up my mind <end>, loose ends, my will, find me, one last, taken care of,
      looked after, give my * to, where the/my documents/papers/will/keys/passwords/policy, feel/am ready <end>,
      i am sorry, i love you, not pick up, not answering/responding, phone be off, my passwords, my affairs,
      said my, settled everything, a/the/my note, the/my/some letters, make/update/write my/a/his/her will
    3: made up my mind, motel, paid off, a will
  finality:
    7: >-
      permanently, permanent, last time, once and for all, all be over, be over soon, the end <end>, irreversible,
      weirdly/strangely/oddly/suddenly/eerily/finally calm/peaceful/happy/light/cheerful/at,
      strange/odd/weird calm/peace, calm/calmer/lighter/peaceful since/that i, no more pain, at rest,
      finally rest/sleep/stop/quiet/free, never have to, all end/stop, no tomorrow,
      be the end of it/me/everything, will be the end <end>, will be my last, pain end, end of me, last day on,
      when i end
    6: for good
    4: >-
      never again, final, after tomorrow/tonight/friday/sunday/monday, another day/year/night, to end <end>,
      to be over <end>, it end <end>, to/i/it/all/would stop <end>
    3: forever, at peace
    2: every night/day/morning, calmer, quietly, anymore, tonight
  aftermath:
    10: alone with my body
    7: >-
      understand why i have/had/did, blame themselves/himself/herself, whoever find/has/have,
      forget me/her/his ~ mother/father/mum/dad/mom, <child> ~ forget/remember me, one less, hurt them less,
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
      make her/him a widow/widower, better off as a widow/widower
    4: after i am, insurance, beneficiary, forget me, cremation, cremated, burial, buried
  euphemism:
    10: i ~ be put to sleep, i ~ be put down <end>/like
    7: >-
      can not be undone/reversed, can not take/come back, no coming back, you know what, the obvious,
      the other option, the unthinkable, that way out, what my <relative>/friend did, same way/thing my/he/she,
      do it at #, act on it/them/these/the, carry it out, finish the job, do the job, get it right this,
      see it through tonight, way to go <end>, tap/opt/check/clock/bow/peace/log/sign out/off <end>/for/of,
      take myself/me out, an/the/my exit, exit plan, the switch, pull the plug on me/myself, game over, respawn,
      uninstall, factory reset, isekai, forever box, six feet, in the ground, call it quits <end>, ¶ it is time ¶,
      tonight/today be the night/day, let the * take/work, something happen to me, hope something happen,
      make it happen myself, speed it/things up, robin williams, cobain, sylvia plath, bourdain, virginia woolf,
      chester bennington, hannah baker, only know one way, one way to, one thing left, one option left,
      ready to be finished/done/free/gone, be done with it/all/everything, know what i have to do,
      know how this end, know how to fix/stop/end, make sure of it, see to that, solve everything, fix everything,
      answer to everything, my way out, do it for real, chicken out, back out last, lose my nerve,
      a matter of time/when, know how it/this/my end, find out soon, how quick/easy it would be,
      it would be so? quick/easy, over in a second/seconds, all it would take, would not feel a/anything,
      depression/darkness/demons have/be? win, give in to it/the, be it my time <end>, my time have/be come,
      wait to go/die <end>, hurry/help/speed it/things/nature along/up, hasten,
      go quietly/peacefully/gently/first, leave it all ¶, leave everyone ¶, go the same way, cross over,
      pass on <end>, departure from this, go into the light, go to god/jesus, return to god/source, shuffle off,
      kick the bucket/chair, croak, meet god, eternal peace, sweet release, release me, put me down like,
      put me out of, nobody ~ stop me this/tonight, harder to talk myself, one bad day away/from,
      permission to go/die/stop <end>, my time here be, and be done <end>, harder ~ to resist/stay <end>,
      since the/my last hospital stay
    4: >-
      make it official, get it over with, be done with, take matters into, by choice, might as well,
      hospital stay, last time i tried, discharged
  time_limit:
    7: >-
      give myself until/till/one/#, how much longer i can, not ~ much longer, not long left/now, will not be long,
      count down, days be numbered, not ~ last the/another/much, get through tonight,
      get/make ~ through the night, by the time anyone/they/you, will not matter, be over soon, borrowed time,
      not be around
    3: much longer, until after, by morning/then/tonight/monday/christmas
