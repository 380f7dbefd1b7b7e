number: 4
name: Youthful Folly
stance: seek_help
picture: A spring wells up at the foot of a mountain and feels its way among the stones, with no riverbed yet to follow.
gentle_theme: not knowing yet, and being allowed to ask simple questions
situation:
  - It describes being new to something, at the stage when it is hard even to know which questions are the useful ones.
  - The theme is the difference between wanting to learn and wanting to be reassured, which can feel alike from inside.
topics:
  relationship:
    - Between people, this can mean knowing someone less well than your theories about them suggest. One curious question may tell you more than weeks of interpreting signs.
    - Closeness involves skills that few of us were ever taught, such as disagreeing or saying sorry. Clumsiness at them can be outgrown, where there is a real wish to learn.
  work:
    - At work, the effort of seeming to understand can crowd out understanding. A gap that you admit early is usually treated as part of learning the job.
    - In a craft or a course of study, it may be time to have an attempt corrected. Collecting more advice can be a way of putting off that moment.
  decision:
    - In a decision, notice whether you keep seeking one more opinion. The answer that you are hoping to hear may tell you more than another adviser could.
    - When you are choosing, one option may be something you know only from the outside. An ordinary day of it, sampled or honestly described, can correct a good deal.
  feeling:
    - Inwardly, this can be the sting of thinking that you ought to have known better. That judgement usually relies on knowledge which the experience itself gave you.
    - An unfamiliar feeling can send you checking and rechecking what it means. Each check tends to soothe for less time, whereas plain curiosity can last all day.
  other:
    - In daily life, this can be a matter that everyone else appears to understand. Most of them once had it explained, and many enjoy being asked to pass it on.
    - In practice, it often marks a first attempt. Leaving room for a few beginner’s errors, in the timetable and in your pride, can make it much more enjoyable.
counsel:
  - The hexagram leaves it to the pupil to seek out the teacher, and to try the first answer before asking for another.
  - The book’s model here is a mountain spring, which finds its course by flowing and fills each hollow before it moves on.
unchanging: You may already have been told what you need for now, and the remaining work may be to let it sink in.
relating:
  - Underneath, this may be about how it feels to be a beginner in something that matters to you.
  - In the background there may be a wish for someone who knows, and who could simply explain it all.
reflection:
  - What would you ask if nobody could think you foolish?
  - Which answer have you already received and not yet used?
followups:
  insight: What am I assuming here that I have never actually learned?
  action: How can I find the right teacher for this?
lines:
  - stance: caution
    image: discipline used to wake the untaught and take off their shackles
    gentle_image: a pupil at a first lesson
    theme: using rules only while they teach
    meaning:
      - Structure spares a beginner a hundred small choices, but left on too long it stops judgement growing.
      - The early success of being strict can tempt you to answer every later problem with more strictness.
    advice: Give yourself one clear rule, and name the day on which it expires.
    followup: Which rule would help me now, and which have I outgrown?
  - stance: advance
    image: a household that makes room for the untaught, with the child in charge
    theme: trusting a learner with something real
    meaning:
      - Competence often arrives after the responsibility does, so waiting for proof can prevent it from forming.
      - Once you know a thing well, it is easy to forget how long it took you.
    advice: Let one job be done imperfectly by whoever is learning it, even if that is you.
    followup: How can I make it safe to learn by getting things wrong?
  - stance: caution
    image: someone who sees a man of gold and stops being their own person
    theme: keeping your own mind when impressed
    meaning:
      - Imitating someone impressive can feel like growth while your own tastes and doubts fall silent.
      - What glitters in another life may be something undeveloped in yours, which nearness alone cannot supply.
    advice: Name one point on which you differ from whoever impresses you most.
    followup: How can I admire something without losing myself in it?
  - stance: caution
    image: someone shut in by what they do not know
    theme: testing your theory against the world
    meaning:
      - An explanation built in private can grow more convincing with every day that it goes unchecked.
      - Embarrassment locks this door from inside, and the longer a question waits, the heavier it gets.
    advice: Pick the guess on which most depends, and check it with a first-hand source.
    followup: How can I find out where my picture of this is wrong?
  - stance: seek_help
    image: someone untaught, who is as open as a child
    theme: letting yourself be shown
    meaning:
      - Having no method to defend, you may take in things that an old hand would filter out.
      - Real attention is rare enough that it tends to draw the best out of a teacher.
    advice: Ask for a demonstration, then say back in your own words what you understood.
    followup: What could I discover by coming to this as a beginner?
  - stance: caution
    image: a blow struck at ignorance, in the manner of fending off raiders
    gentle_image: a teacher standing guard over a pupil
    theme: correcting only as far as protection requires
    meaning:
      - Humiliation makes a poor lesson, since people remember the sting and forget the point.
      - When a rebuke starts to feel satisfying, it has probably gone further than was needed.
    advice: Say what has to stop, and leave out any verdict on character, including your own.
    followup: How can I put a stop to a mistake without shaming anyone?
