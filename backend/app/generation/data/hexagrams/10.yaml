number: 10
name: Treading
stance: hold
picture: A small lake lies under an enormous sky, far below it and yet carrying its whole reflection without a ripple.
gentle_theme: feeling small beside something large, and finding your own way of standing there
situation:
  - It describes walking behind a tiger, so near to something stronger than you that the manner of each step takes on great weight.
  - This is a situation with a tiger’s tail lying across it, a sensitive spot surrounded by rules that nobody has written down.
topics:
  relationship:
    - Between people, this can mean a tender subject that needs the right moment and the right words. Tact for one conversation is healthy, whereas having to tiptoe every day is worth telling someone about.
    - In a relationship, it asks whether each of you is equally free to say no. Where one has more power, most of the duty to tread carefully belongs to that one.
  work:
    - At work, a bold request can often be made safely if the forms are observed. Who hears it first, and whether in private, may matter more than its size.
    - In working life, you may be entering ground that somebody regards as theirs. Acknowledging what they have built costs little, and it leaves you free to differ about the rest.
  decision:
    - In a decision, it separates what you choose from how you would carry it out. An option that looks alarming may be workable with proper notice and the steps in the right order.
    - When you are choosing, it helps to know exactly where the teeth are. A risk that has been located can be walked around, while a vague one seems to cover the whole path.
  feeling:
    - Inwardly, the tiger can be a feeling of your own that you take care never to wake. Approached briefly and with respect, it may prove less fierce than its reputation.
    - As a state of mind, it can be acute awareness of how you are coming across. A little of that steadies your step, and too much makes you forget how to walk.
  other:
    - In daily life, this can mean dealing with an office, a custom or a place that runs on its own etiquette. Learning two or three of its courtesies can open a surprising amount.
    - With practical plans, it often marks one delicate stretch in an otherwise easy route. Knowing which it is lets you save your alertness for that part.
counsel:
  - The hexagram lets the walker pass unbitten, thanks to a manner that has neither challenge nor grovelling in it.
  - The old advice is to get clear about who is responsible for what, because minds settle once people know where they stand.
unchanging: The tiger may be part of the landscape for now, but how near to it you walk is still your choice.
relating:
  - Underneath, this may be about keeping your dignity in the presence of something that has more power than you do.
  - In the background there may be uncertainty about how far you can go, and about who gets to draw that line.
reflection:
  - What would it look like to be both courteous and unafraid?
  - Which part of the risk have you seen, and which only imagined?
followups:
  insight: What am I stepping so carefully around?
  action: How can I raise a delicate matter and keep my footing?
lines:
  - stance: advance
    image: someone walking along in plain shoes
    theme: going ahead with what you already have
    meaning:
      - While little is expected of you, you can try things that a reputation would make awkward.
      - Feeling underequipped can come from looking at other walkers more than at the road.
    advice: Take the next step without buying, borrowing or claiming anything extra for it.
    followup: How would I go about this with no one to impress?
  - stance: hold
    image: someone who lives quietly apart, walking a broad and even road
    theme: keeping to your own level road
    meaning:
      - An absence of struggle may mean that you chose well, however uneventful it sounds when told.
      - Someone who wants nothing from the tiger has no need to go near it.
    advice: Go one day without checking how anybody else is getting on.
    followup: What suits me when nobody is watching?
  - stance: caution
    image: a tiger biting a lame, one-eyed walker who has stepped on its tail
    gentle_image: a walker sharing the path with a tiger
    theme: measuring your ability against the real stakes
    meaning:
      - Having got away with it before can feel like skill, until the day when there is no margin.
      - Partial knowledge is risky here because it supplies confidence and hides the edge of what you know.
    advice: Have someone experienced look for the blind side of your plan before you go further.
    followup: Where am I relying on nerve in place of preparation?
  - stance: advance
    image: someone stepping on a tiger’s tail, trembling and watchful
    gentle_image: someone walking watchfully behind a tiger
    theme: proceeding with all your senses awake
    meaning:
      - Shaking is easily taken for a sign of being unfit, when it may show that you understand.
      - Confidence often comes only on the far side of a step, too late to help with taking it.
    advice: Rehearse the opening minute, and know your way out before you begin.
    followup: How can I act well while I am still nervous?
  - stance: caution
    image: someone striding ahead with their mind made up
    theme: leaving room to alter your stride
    meaning:
      - The relief of having decided can make every new fact feel like an interruption.
      - At this pace you may be treading on things, and on people, without feeling them underfoot.
    advice: Invite the strongest objection, and let a night pass before you answer it.
    followup: What have I stopped noticing since I made up my mind?
  - stance: hold
    image: a walker looking back over the path and studying its signs
    gentle_image: a walker studying the signs along a path
    theme: reading the track you have left
    meaning:
      - Steps that felt improvised at the time can show a consistent direction when seen together.
      - You have passed tigers before, and how you managed it may be the guidance you are seeking.
    advice: Recall three tricky passages that you came through, and look for what they share.
    followup: What can I learn from the way I have come so far?
