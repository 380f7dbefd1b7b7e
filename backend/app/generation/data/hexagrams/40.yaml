number: 40
name: Deliverance
stance: withdraw
picture: After days of heavy air, thunder breaks and the rain comes down, softening the ground and splitting the husks of seeds.
gentle_theme: the tension that you hold, and the moments when you can breathe out
situation:
  - It describes the point at which something tightly held begins to have some give in it.
  - The theme is untying, and the odd, unpractised feeling of no longer being braced against anything.
topics:
  relationship:
    - Between people, this can be the moment when an apology or a laugh lets the air clear. Going back over who started it may only pull the knot tight again.
    - In a relationship, it can mean releasing a grievance, an expectation or the tie itself. Forgiving someone and letting them close again are separate matters, and you may choose one without the other.
  work:
    - At work, this often follows a crunch, when the habits of emergency outlive their cause. Some of the checks, meetings and late nights may be guarding against something that is over.
    - In working life, it can point to a few loose ends that weigh more than their size. An overdue reply often takes ten minutes to write and weeks to carry around.
  decision:
    - In a decision, it asks whether you are as tied as you think. A promise or an assumption that narrows your options may have lapsed without anybody telling you.
    - When you are choosing, the deliberation itself may have become the knot. If no new consideration has turned up for some time, more turning over is unlikely to loosen it.
  feeling:
    - Inwardly, this can be the tiredness or tears that arrive once the pressure is off. They often wait until it is safe, so they may mean the opposite of what they seem to.
    - Emotionally, it can concern something for which you are still making yourself pay. It may be worth asking what sentence you would have given a friend, and whether you have served it.
  other:
    - In daily life, this can be a good moment for cancelling, returning and clearing out. Each small thing closed tends to give back a little attention that you had forgotten lending.
    - In practical matters, it suggests that a tangle has one strand that is looser than the rest. Starting with the easy part can be method as much as avoidance.
counsel:
  - The hexagram offers two good courses, starting early if there is something to do and going home if there is not.
  - The book’s model here is the storm, which washes everything alike and then moves on, keeping no record of old errors.
unchanging: There may be nothing to replace the old difficulty with yet, and the empty space does not need filling at once.
relating:
  - Underneath, this may be about a wish to be let off something, or to let someone else off.
  - The deeper concern may be who you would be without a problem that has occupied you for so long.
reflection:
  - What are you still gripping that has stopped pulling?
  - If this were already behind you, what would you do tomorrow morning?
followups:
  insight: What is it that still has a hold on me?
  action: How can I clear the loose ends and get back to ordinary life?
lines:
  - stance: hold
    image: the still moment just after a knot has come loose
    theme: leaving well alone
    meaning:
      - The absence of a problem can feel suspicious when you have lived with one for a while.
      - Nobody may be waiting for the explanation or the amends that you have been preparing.
    advice: Let one day go by without reviewing what happened or improving on it.
    followup: How can I let myself believe that the pressure is off?
  - stance: advance
    image: a hunter with three foxes and a yellow arrow
    theme: catching the excuses that keep things stuck
    meaning:
      - What keeps a tangle going is often a few plausible stories that vanish when looked at directly.
      - Each evasion that you catch leaves you with a straighter aim for the next one.
    advice: Write down three things you keep telling yourself about this, and test each against the facts.
    followup: Which convenient story am I ready to stop telling?
  - stance: caution
    image: someone riding in a carriage with a load still on their shoulders
    theme: dropping a pose that does not fit
    meaning:
      - Circumstances can change faster than habits, and the mismatch shows others just where to press.
      - Relief can tip into display, which draws a kind of attention that you are not ready for.
    advice: Admit to one thing that you are still learning, and keep any new advantage low-key.
    followup: How can I grow into my position without pretending?
  - stance: withdraw
    image: someone untying their big toe as friends approach
    theme: loosening a tie that is only habit
    meaning:
      - A very small attachment can decide where you go, if it is fastened in the right place.
      - People who would be good for you may be hanging back because you look already occupied.
    advice: Skip one standing arrangement that you would not start today, and see who or what turns up.
    followup: Which habit is taking the place of better company for me?
  - stance: advance
    image: a person of character working free of their own bonds
    theme: showing by action that a habit is over
    meaning:
      - An old pattern tends to keep knocking for as long as it is sometimes let in.
      - Part of this knot may be on your side, which puts that part within your reach.
    advice: Make one visible change that matches what you have resolved, and let it do the explaining.
    followup: How can I show that I have outgrown an old pattern?
  - stance: advance
    image: a duke taking aim at a falcon on a high rampart
    theme: dealing squarely with the one remaining obstacle
    meaning:
      - With the lesser troubles cleared, the one you have been working around stands out against the sky.
      - A problem perched above the reach of hints may need one direct, well-aimed request.
    advice: Identify the one call or conversation that this needs, and rehearse your opening sentence.
    followup: How can I prepare to tackle the obstacle I keep working around?
