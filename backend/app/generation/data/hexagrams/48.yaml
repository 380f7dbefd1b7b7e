number: 48
name: The Well
stance: hold
picture: A wooden pole dips into the water and comes up with a full jar, as it did for people long since moved away.
gentle_theme: the deep sources that you draw on without thinking
situation:
  - It concerns the needs and resources that stay the same while everything built around them changes.
  - The theme is access, and the distance between having something deep down and being able to bring it to the surface.
topics:
  relationship:
    - Between people, care can be real and still fail to arrive. The trouble may lie with the rope and jar, meaning the time, words and habits that bring it up.
    - In a relationship, it can raise the question of who draws and who does the upkeep. Whoever is always there is easily treated as if they needed nothing.
  work:
    - At work, titles and employers can change like the town, while the thing that people come to you for stays put. Naming that may tell you more than any job description.
    - In working life, it often points to something shared that everyone uses and nobody owns. Looking after it may earn little notice and matter more than the newest project.
  decision:
    - In a decision, it asks which of your needs would be the same under every option. A change of surroundings can do a great deal, though it seldom alters what you thirst for.
    - When you are choosing, the first reasons to come up may be the shallow ones. Asking yourself why a second and a third time lets out more rope.
  feeling:
    - Inwardly, feeling empty can be a matter of having lost touch with something that is still there. What used to restore you may work again, after a few dry pulls.
    - As a state of mind, this can be a thirst that gets answered with the wrong things. Beneath it there is often a very plain need, such as rest, touch or being understood.
  other:
    - In daily life, this draws attention to whatever you notice only when it stops. The dull, dependable parts of a plan may deserve your care ahead of the interesting ones.
    - In practice, what you need may already exist nearby and be free for the asking. Old problems tend to have old sources of help, such as a neighbour or a library.
counsel:
  - The hexagram asks for as much care over the last arm’s length of rope as the first, since jars break near the rim.
  - The old advice is to hearten those who are hauling beside you, and to treat giving and getting help as an everyday matter.
unchanging: What you are asking about may be a constant in your life, where the part that varies is how often you visit it.
relating:
  - Underneath, this may be about a basic need that has travelled with you through many different circumstances.
  - The deeper concern may be what you can rely on, and whether it is still within your reach.
reflection:
  - What has sustained you in every place you have lived?
  - When did you last draw on what you know best?
followups:
  insight: What resource do I have that I keep forgetting?
  action: How can I get better at reaching what sustains me?
lines:
  - stance: caution
    image: a muddy old well that not even the birds visit
    gentle_image: an old well in a quiet place
    theme: clearing out what has silted up
    meaning:
      - Neglect feeds itself, since the less something is used the less inviting it becomes.
      - You may be returning to a source for what it once gave, and coming away with mud.
    advice: Give half an hour to one neglected thing, and see whether anything fresh seeps in.
    followup: What have I neglected that is worth clearing out?
  - stance: caution
    image: people shooting at minnows in a well’s runoff, beside a cracked jug
    gentle_image: minnows in the water beside a well
    theme: mending the leak before drawing more
    meaning:
      - Small targets give quick satisfaction, which can hide how little of your ability they use.
      - Working harder does little good while the results have nowhere to collect.
    advice: Note where your best two hours go tomorrow, and whether you chose it.
    followup: How can I stop spending my best energy on small things?
  - stance: seek_help
    image: a freshly dredged well from which nobody drinks
    theme: letting the right person know you are ready
    meaning:
      - Reputation lags behind change, so people may still be walking past the well that they remember.
      - Clean water looks much like stale water from above, until somebody is persuaded to try it.
    advice: Ask someone who knows what you can now offer to mention it where it counts.
    followup: Who could help me make known what I have to offer?
  - stance: hold
    image: a well being lined with brick
    theme: taking time out for repairs
    meaning:
      - Being unavailable for a while can be part of being dependable.
      - A lining decides what gets in, and you may need one as much as you need more supply.
    advice: Block out some time for upkeep, and tell people when to expect you back.
    followup: What in my life needs repair before I give more?
  - stance: advance
    image: people drinking from the cold spring of a clear well
    theme: putting what you have to use
    meaning:
      - What comes naturally can seem as plain as water to you, and be just what someone needs.
      - There may be nothing left to improve here, so that further preparation only postpones the drink.
    advice: Bring out something that you have been saving for a better occasion.
    followup: How can I put the best of what I have to use?
  - stance: advance
    image: a well left uncovered after the water has been drawn up
    theme: trusting that there is enough to share
    meaning:
      - The habit of guarding may date from a time when you had much less.
      - A spring stays fresh by being drawn on, and knowledge and goodwill often behave the same way.
    advice: Pass on one thing that took you a long time to learn.
    followup: What could I share freely without having any less?
