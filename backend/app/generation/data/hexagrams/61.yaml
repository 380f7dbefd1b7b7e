number: 61
name: Inner Truth
stance: advance
picture: Wind moves over the open lake, and the water shows every touch of something that cannot itself be seen.
gentle_theme: what you really feel, and who can be trusted with it
situation:
  - It concerns trust, and the way that what a person really believes travels to others beneath whatever is being said.
  - This is a hexagram with an open space at its centre, describing a time of being unusually easy to reach and to read.
topics:
  relationship:
    - Between people, this can be the difference between saying the right thing and saying the true one. A clumsy sentence that you mean often reaches further than a polished one.
    - In a relationship, knowing someone well can stop you hearing them. It may help to listen once as though you had no idea what they were about to say.
  work:
    - At work, it asks whether you believe in what you are putting forward. The spot where your own voice goes flat is often the part that needs another look.
    - In working life, being trusted can rest on small admissions. Saying that you do not know, or that you got something wrong, tends to add weight to everything else you say.
  decision:
    - In a decision, it can help to say each option aloud as if it were settled. One of them may ring true, while another sounds like something learned by heart.
    - When you are choosing, the reason that you give people may differ from the one that moves you. The private reason deserves a hearing, even if it is less presentable.
  feeling:
    - Inwardly, there may be a gap between what you feel and what you think the occasion calls for. Much of the strain can go once the actual feeling is allowed its name.
    - As a state of mind, this can be a sensitivity that picks up every ripple from other people. It is worth asking which of today’s feelings began with you.
  other:
    - In daily life, this may concern someone or something that argument cannot budge. As with an animal or a small child, your manner may be the whole of the message.
    - In practice, simply explaining your real situation can work better than a tactic. It gives other people the chance to solve the problem that you actually have.
counsel:
  - The hexagram encourages even a big crossing when you mean it wholly, and sets the test at convincing pigs and fish.
  - The book’s model here is a judge who tries to understand a case from inside, and delays any sentence that cannot be undone.
unchanging: The reading may be handing the question back, as one on which your own honest sense is the best available witness.
relating:
  - Underneath, this may be about whom and what you can believe, including your own impressions.
  - The deeper concern may be a wish to be known as you are, with nothing arranged for show.
reflection:
  - What do you know about this that you have not yet said aloud?
  - Where do your words and your heart already agree?
followups:
  insight: What do I believe about this when nobody is asking?
  action: How can I say what I mean so that it reaches someone?
lines:
  - stance: hold
    image: someone settled and prepared, beside another whose mind is on something else
    theme: giving one thing your undivided mind
    meaning:
      - An imagined alternative never has a bad day, so what is real keeps suffering by comparison.
      - Restlessness that seems to come from your situation may come from being only partly in it.
    advice: Notice what you keep checking on the side, and try a few days without looking.
    followup: What would I need in order to give this my whole attention?
  - stance: seek_help
    image: a crane calling from the shadows, its chick answering, and wine to share
    theme: calling out in your own voice
    meaning:
      - A voice adjusted to suit everybody is hard for your own kind to recognise.
      - Something good can feel incomplete until there is another person to taste it with you.
    advice: Share something that moved you with one friend who might feel the same.
    followup: How can I make it easier for kindred people to find me?
  - stance: caution
    image: someone who has met their match, drumming then stopping, weeping then singing
    theme: bringing your centre back to yourself
    meaning:
      - Great swings of feeling can be mistaken for depth, when they may only measure uncertainty.
      - If every signal from outside resets your mood, you never get to learn what you think.
    advice: Plan tomorrow morning before you look at any messages, and keep to it whatever they say.
    followup: How can I stay steady whatever someone else does?
  - stance: withdraw
    image: one horse going on without its partner, under a moon just short of full
    gentle_image: a horse under a moon just short of full
    theme: following your conviction without your usual company
    meaning:
      - Keeping in step with someone can hide, for a long time, that you are facing different ways.
      - Missing a companion and being on the right road can both be true on the same night.
    advice: Form your own view of one matter before you consult the person you always ask.
    followup: What do I need to pursue even without my usual company?
  - stance: advance
    image: people tied together by nothing more than trust
    theme: offering the trust that links people
    meaning:
      - Where everyone is waiting for proof of good faith, somebody has to supply the first piece.
      - A bond that needs no checking frees all the attention that checking used to take.
    advice: Rely on someone for one small thing, and let them know that you are doing so.
    followup: How can I strengthen the trust between me and those around me?
  - stance: caution
    image: a cockerel’s cry climbing to the sky, far above the bird itself
    theme: saying no more than you can back
    meaning:
      - Announcing something can bring so much of the satisfaction that the doing never follows.
      - Insistence often rises as conviction falls, and listeners tend to hear the difference.
    advice: Take one large claim or promise, and restate it at the size that you could show today.
    followup: How can I bring what I say closer to what I do?
