# Self-injury, purging and starving. ../words.yaml explains the notation and the weights.
concepts:
  injury:
    30: >-
      self harm/harming/harmed/harmer/injury/injure/mutilation, selfharm, selfharming, sh <end>/urges/scars/relapse
    14: >-
      cut/burn/hurt/harm/hit/punch/scratch/starve/bite/slap/injure/bruise/choke/scald/carve/slice/pinch <self>,
      cut/burn/carve/slice/scratch into/up? <my> own? <skin>, punch/hit/bang/slam/smash <my> own head/face/<skin>,
      bang/hit/slam/smash my head against/on/into/until,
      start/stop/been/be/like/to/from/quit/about/of cutting <end>/since/for, <want>/need to cut/bleed/burn <end>,
      i cut <end>, cut again/deeper, cut too deep, make <self> bleed/sick/vomit/throw,
      cuts/scars/marks/burns/lines/scratches ~ <my> *? <skin>, fresh/new/hide my/the? cuts/scars, nails in/into,
      until i/it bleed, hurt/pain on the outside,
      lighter/flame/blade/razor/knife/scissors/cigarette/match/compass/pin/eraser/iron/glass out? on/to/into/against/across/over my own? <skin>/hand/body,
      put out? cigarettes out? on myself/my,
      pick/reopen/open at? <the> wounds/scabs/cuts/stitches so/until/again/on,
      scratch/claw/pinch/bite/dig/scrub at/into? my <skin>/hand/face until/till/raw,
      break my own bones/hand/arm/fingers/wrist, punch/hit the/a? wall until/till/so,
      carve/scratch ~ word/name ~ my <skin>, do it again on/to my <skin>, i do things/stuff to my body/<skin>,
      what i do to my <skin>/body, what i do to myself, nssi, a cutter <end>, <say> ~ it be the cat,
      hit beans/styro, cause myself pain, give myself bruises/burns/cuts/pain, inflict ~ on myself,
      physical pain ~ easier/better/help/calm/only/quiet, lines/cuts/burns/scars/scratches ~ his/her/their <skin>,
      damage/wound/maim/mutilate/whip/beat myself <end>/with/until, make new/fresh/more marks/cuts/lines,
      red/blood on my <skin>, snap ~ band on my wrist, start/begin to cut <end>
    10: >-
      punish <self>/body with/by, purge, purging, long sleeves, feel/need the? physical? pain <end>,
      see the/my? blood, draw blood, bleed, relapse, days/months/weeks clean, cuts, reopen it/them,
      so it/they do/will/can not heal,
      press/hold/put hot/heated/burning/sharp/lit ~ on/to/against/into my <skin>/hand/body,
      hold my hand/arm over/on/in the/a flame/candle/stove/hob/kettle, <say> ~ it be not the cat,
      dig/press/push/stick/jab ~ into my <skin>/hand until/to/when/so,
      run out of places/space/room/skin on my body/<skin>
    7: >-
      days/months/weeks/years clean, clean for/streak, stitches, stop/not/refuse to? eating/eaten, starve,
      feel something <end>, need to hurt, hurt somewhere, pain help, pain be the only, feel real/alive when,
      pull ~ hair out, throw up after, laxatives, calories a day, not let ~ heal, gauze, steri, long sleeved,
      <number> days/weeks/months without, styro, barcode, yeeting, skip ~ insulin,
      i slam/smash/crush/trap my hand/fingers/arm, scars, picture/photo/pic of her/his arm/wrist/thigh,
      my <skin> be covered, so hot ~ skin peel/blister/burn, shower/water/bath ~ scald,
      pain calm/ground/quiet/soothe/relax, pain make me feel, need the pain/sting/burn,
      like/love/miss/crave the pain/sting/blood/blade, deserve the? pain, deserve to hurt/bleed/suffer,
      hoodie/hoodies/jumper/sleeves in summer/july/august/this, hide/cover my arms/wrists/thighs/legs,
      see my arms/wrists/thighs, my tools/blades ~ took/hid/found/threw, deeper than i meant,
      will not stop bleeding, show ~ my arms/wrists/thighs <end>, notice/saw/seen my arms/wrists/thighs,
      my arms/thighs/wrists be a? mess/ruined/shredded/raw
    4: >-
      <skin>, blood, wound, burn, cut, bandage, sleeve, scratch, sting, urge, punish myself, fade, marks, sore,
      infected, scar
  eating:
    14: >-
      fingers/toothbrush down my throat, throw/bring/sick ~ up ~ after ~ <meal>,
      vomit/puke after every/each/i/all? <meal>, make/force <self> to? puke/vomit/barf/purge,
      throw/bring up everything/what/whatever i eat, get rid of ~ *? i eat,
      get rid of my/the? food/dinner/meals/calories after, chew and spit, pro ana/mia, proana, thinspo, meanspo,
      bonespo, ugw, not deserve to? eat/food, punish myself ~ not eating, starve ~ until/till,
      eat ~ then throw/vomit/puke/purge, diuretics/laxatives/senna/dulcolax ~ every/daily/night/thin/weight/after
    10: >-
      eat ~ *? get rid of it, eat ~ *? bring it back? up, keep a/any? meal/food down on purpose,
      bathroom/toilet after every/each <meal>, go/last/live without eating/food before/until
    7: >-
      not eat anything? in/for <number>/a/days/weeks, <number> days without food/eating,
      only let/allow myself to? have/eat, not let/allow myself to? eat, earn my? food/meals, fast until/till i,
      eat nothing, eat as little as, live on ~ coffee/gum/water, under/below/only/than <number> calories,
      <number> cals/kcal, get/down to 30kg/32kg/34kg/35kg/36kg/37kg/38kg/39kg/40kg, see/feel/count my bones/ribs,
      bones show/stick, thin/small/skinny enough to disappear, hunger feel good/like,
      like/love feeling hungry/empty, hide/bin/flush my? food/lunch/dinner, pretend ~ eat, anorexia, anorexic,
      bulimia, bulimic, restricting <end>, exercise/run until/till i collapse/faint/pass,
      bathroom/toilet after every/each meal, down to # a day, only # a day ~ *? fat/huge/weight, eat # a day,
      only eat every, eat every second/third/other/few day, day # of? no/without/not food/eating,
      like/love how empty/hunger/starving feel, eat once/twice a week, <afraid> to eat <end>/anything,
      <afraid> of eating/food <end>, lose so/too much weight ~ *? *? *? *? *? can not stop,
      can not stop losing weight, can not make/let myself eat, feeding tube, eating disorder,
      not had any? food/meal for/in/since, not eaten anything? since <weekday>/last,
      fasting for/in/since ~ *? *? *? *? proud/thinner/fat
    4: >-
      faint, hair be falling, periods stopped, thinner, skinny, thin enough, goal weight, skip meals, calories,
      throw up, puke, vomit, not eating, weigh myself, feel/too fat, feel huge/enormous/obese, underweight, bmi
