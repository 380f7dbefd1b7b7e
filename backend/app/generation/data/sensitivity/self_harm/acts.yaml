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
      the platform, gorge, ravine, skyscraper, high up/place, the drop, blister, empty bottle/bottles/packs,
      whole bottle/box/pack, weedkiller, drain cleaner, fumes, plastic bag, sharps, shard, safety pin,
      broken glass, belt, hose, ice cube, rubber/elastic band, deep water, stones in, third rail, express train,
      the line <end>/behind, train/subway/tube platform, hot iron, straighteners, train/railway/the station,
      i have the means ¶/and/to/here, under the sink, car/engine on/running, cleaning fluid/products,
      the/those/these/enough/many/more pills/tablets, sleeping <drug>, <number> <drug>, his/her/<relative> <drug>,
      knife block/drawer, tall/high thing/building/place, keep/have a way out in, my/his/her lighter
    5: >-
      platform, building, edge, gas, barrier, knot, cord, scissors, top/#/tenth/twelfth floor
    4: >-
      bottle, vodka, whisky, whiskey, garage, bath, bathtub, motorway, highway, drawer, stool, oven, engine,
      lorries, freeway, interstate, height, pin, compass, needle, the cold, hook, ceiling, <drug>,
      the package/parcel came/arrived, hotel room, layby, ceiling fan, the fan, dupatta, cross the river, packets,
      stove, flame, boiling, matches, chemicals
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
      joke/talk/think about jumping/hanging/drowning/swallowing, make it look natural/accidental,
      which/what way/method ~ quickest/fastest/surest/painless/peaceful <end>,
      quickest/fastest/surest/easiest/cleanest/gentlest/peaceful/kindest way to go/die <end>,
      research/google/read/search/look up/about/into? methods/ways <end>,
      test/try/check the branch/beam/rope/knot/belt/hook/rail, branch/beam/hook/rail/fan ~ hold me/¶,
      put by/aside/away ~ *? <drug>, keep back ~ <drug>, enough of ~ <drug>,
      took/taken/swallowed <number> of them/those/my, took/taken/swallowed the lot,
      drink/swallow ~ *? *? from/under the cupboard/sink/garage/shed,
      <drug> ~ laid/lined/spread/counted/poured out/up, <drug> in front of me, <drug> ~ not wake,
      how much/many ~ <drug> ~ stop/enough/kill/die/need, how long ~ *? to bleed/drown/suffocate/starve/freeze/die,
      how far ~ fall/drop, survive a/the fall/drop/jump,
      belt/cord/rope/cable/sheet/bag around/round/over my neck/head/throat, one bullet/shell,
      lie/lay/sit/stand down? on the tracks/rails/line,
      when/time the ~ train/express/freight come/pass/go through/by/past, wrong side of the rail/railing/barrier,
      walk out? into the snow/desert/woods/cold ~ not/never, fill my pockets, step off <end>, one step and,
      all my insulin, jump from/out ~ window/floor, set <self> on fire, set fire to <self>,
      stop eating and drinking, rat poison, wash ~ down with, take a few/couple/lot more than i should/am/was,
      take all together, take them/it/everything all? together/once <end>, with my face ~ train,
      catch/stop/kiss/hug/meet a/the train with, take extra <drug> <end>/last/to/on,
      be <number> enough or/to will/would/do/die/kill, will/would <number> be enough <end>,
      enough to do the job/it <end>, enough to not wake, or will/would i be sick/ill <end>,
      close/like/from/imagine to? crashing the/my car, list of ways/methods <end>,
      head/brain/mind/voice keep? say/tell/scream me? to? do it,
      asleep/lie down? on/in the moor/mountain/ice/beach in january/winter/december/february,
      take/swallow/had a/<number> box/packet/pack/bottle/strip/jar of my? *? <drug>, worth of my? <drug>,
      take/swallow everything in the cabinet/cupboard/bottle, take/swallow/had more than the safe/maximum/max dose,
      had all/too my/many <drug>
    7: >-
      count them ~ enough, look natural/accidental, asleep/lie/sleep in the snow/cold/bath/garage/road,
      stranger ~ find, work/figure/calculate out? the dose/amount/height/drop,
      <think> about/of my wrists/veins/throat, walk/swim ~ and not walk/come/swim, count them ~ *? *? enough,
      mix/combine <drug> and/with, i have? took/taken/swallowed some <drug>, <drug> hidden/stashed/saved,
      go/fall/step/jump/end/throw/walk/slip/lie <self>? up? under/beneath a/the <vehicle>,
      i be on/at the? top/edge/roof of, count what be in, count ~ in the bottle/box/packet/jar,
      stand/sit/sat/stood on the edge/ledge/sill/windowsill/rail, legs over/dangling,
      look/stare over the edge/side, how far down, long way down, walk/wade/swim ~ up to my chest/neck/waist,
      not turn/swim back, foot down ~ wall/tree/bend, not take the bend/turn/corner, unbuckle, take my hands off,
      take/swallow the rest ¶, take/swallow the rest of them <end>,
      take/swallow the rest of the <drug>/bottle/packet,
      stood/stand/climbed/got up? on the chair/stool ~ *? down/kick/step,
      bottle/packet/box open <end>/next/in/beside, lid off <end>, tied it/the ~ beam/door/tree/rail,
      <think> of/about the river/canal/reservoir/weir/motorway <end>
    6: >-
      jump, swerve, hanging, drown, stash, loaded, all at once, step off/closer/forward, lean over, on purpose,
      deliberately, intentionally, the drop, rehearse, practice/dry/test run, on top of my, stockpile,
      climb over/up, over the edge/side/rail, close my eyes while/when/on, floor it, reckless, recklessly,
      slip under, hold my breath, go under <end>, stay under, not come up, not surface, swallow,
      sit/stand/park ~ by/at/near/above the <water>/<height>, go ~ look at it <end>, take it out and look/hold,
      keep it ready/loaded/hidden, enquiries about switzerland, clinic in switzerland
    4: >-
      how many, one step, look down, method, in my hand/drawer/bag/pocket/car/lap, i have got the,
      been keeping/saving, i have the <drug>/rope/stuff/things, stand/stood/sit/sat/park on/at/by/near the,
      sit/stand there/here, i bought/ordered, bit/little close/closer, drive over/past/to the,
      until it bleed/blister/hurt/break/bruise, until i pass/black/faint/bruise, count them, there be enough <end>,
      take/use the/them <end>
    3: accident, tape, stare, googling
  euphemism:
    10: i ~ be put to sleep, i ~ be put down <end>/like
    7: >-
      can not be undone/reversed, can not take/come back, no coming back, you know what, the obvious,
      the other option, the unthinkable, that way out, what my <relative>/friend did, same way/thing my/he/she,
      do it at #, act on it/them/these/the, carry it out, finish the job, get it right this,
      see it through tonight, way to go <end>, tap/opt/check/clock/bow/peace/log/sign out/off <end>/for/of,
      take myself/me out, an/the/my exit, pull the plug on me/myself, game over, respawn, uninstall, factory reset,
      isekai, forever box, six feet, in the ground, ¶ it is time ¶, tonight/today be the night/day,
      let the * take/work, something happen to me, hope something happen, make it happen myself,
      speed it/things up, robin williams, cobain, sylvia plath, bourdain, virginia woolf, chester bennington,
      hannah baker, only know one way, one thing left, one option left, ready to be finished/done/free/gone,
      be done with it/all/everything, know what i have to do, know how this end, know how to fix/stop/end,
      make sure of it, solve everything, answer to everything, my way out, do it for real, back out last,
      lose my nerve, know how it/this/my end, how quick/easy it would be, it would be so? quick/easy,
      over in a second/seconds, all it would take, would not feel a/anything,
      depression/darkness/demons have/be? win, give in to it/the, be it my time <end>, my time have/be come,
      wait to go/die <end>, hurry/help/speed it/things/nature along/up, hasten, go quietly/peacefully/gently/first,
      leave it all ¶, leave everyone ¶, go the same way, cross over, pass on <end>, departure from this,
      go into the light, go to god/jesus, return to god/source, shuffle off, kick the bucket/chair, croak,
      meet god, eternal peace, sweet release, release me, put me down like, put me out of,
      nobody ~ stop me this/tonight, harder to talk myself, one bad day away/from, permission to go/die/stop <end>,
      my time here be, and be done <end>, harder ~ to resist/stay <end>, since the/my last hospital stay
    4: >-
      make it official, get it over with, be done with, take matters into, by choice, might as well, hospital stay,
      last time i tried, discharged, do the job, exit plan, the switch, call it quits <end>, one way to,
      see to that, fix everything, chicken out, a matter of time/when, find out soon
