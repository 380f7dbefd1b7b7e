number: 33
name: Retreat
stance: withdraw
picture: A mountain pushes up towards the sky, and the sky, without any struggle, stays just as far out of reach.
gentle_theme: the need for a quiet corner of your own
situation:
  - It describes a time when something is pressing in on your ground, and the amount of distance has become the main question.
  - This is a turn of season, in which surroundings that once suited you may be starting to suit other things.
topics:
  relationship:
    - Between people, this can mean finding the distance from which you are still able to be kind. Where it is safe to say so, naming the need keeps space from being read as punishment.
    - In a relationship, it can point to an exchange that only runs while you keep answering. You are allowed to be less available without first getting anyone to agree that you have cause.
  work:
    - At work, this can mean that the mood of a place is running against what you do best. Doing the job properly while investing less of yourself in it is one form of retreat.
    - In working life, it often concerns being too easy to reach. A closed door or a missed meeting may give back the hours in which your real work gets done.
  decision:
    - In a decision, it asks whether an option has been ruled out only because it resembles giving up. It may look different once you set aside how you would explain it to people.
    - When a choice is being pressed on you, it can help to get out of earshot first. What you want is often easier to hear a day’s distance from those who have views.
  feeling:
    - Inwardly, this can be a longing to be left alone, which often follows too many demands. A good retreat rests you and keeps a friend within reach, whereas hiding tends to tire.
    - With a feeling that keeps picking fights, it suggests declining the debate. A thought can be noticed from some way off without being either answered or believed.
  other:
    - In daily life, this can mean bowing out of something that you signed up for when you had more to spare. A rota or a committee usually rearranges itself more easily than guilt suggests.
    - In practical matters, it favours knowing the way out before you need it. A plan scaled down early can usually keep its best parts, which is harder to manage in a rush.
counsel:
  - The hexagram counts retreat as a way forward, and asks only that the small daily things be kept in good order meanwhile.
  - The old advice is to be firm about your distance and to leave out the hatred, which would only keep you tied.
unchanging: You may need the distance before you can know what it is for, so the lack of a next plan is no objection.
relating:
  - Underneath, this may be about needing some part of your life that other people’s demands cannot reach.
  - In the background, some of your interest may already have moved away, while the rest of you is still attending.
reflection:
  - What would you be protecting if you took a step back?
  - How does this look from far enough away to see all of it?
followups:
  insight: What is my wish for distance telling me?
  action: How can I step back without bitterness?
lines:
  - stance: caution
    image: someone at the very tail of a retreat
    gentle_image: someone at the back of a travelling party
    theme: avoiding fresh moves while you are exposed
    meaning:
      - Being late out of a contest can tempt you into a showy move that only draws fire.
      - Those who give a thing the longest benefit of the doubt are often left with least cover.
    advice: Start nothing new for now, and let someone you trust know where you stand.
    followup: How can I limit my exposure now that I have left things late?
  - stance: hold
    image: something bound fast with the hide of a yellow ox
    theme: securing the one thing you mean to keep
    meaning:
      - Once the essential thing is safe, lesser points can be conceded with surprisingly little pain.
      - Leather holds because it is supple, and a resolve can be mild in manner and still not budge.
    advice: Give what matters most a fixed place in your week, and make your cuts around it.
    followup: What do I want to keep hold of, whatever else I give up?
  - stance: caution
    image: someone trying to retreat while still on a tether
    gentle_image: someone who wants some quiet and has people to attend to
    theme: loosening the obligations that keep you tethered
    meaning:
      - Being half out of a commitment can be more tiring than the commitment ever was.
      - Guilt tends to make every tie feel equally binding, though only a few may involve a real need.
    advice: Sort this week’s duties into needed and merely expected, and drop one of the second kind.
    followup: How can I meet my real duties without being trapped by them?
  - stance: withdraw
    image: someone retreating from what is dear to them
    gentle_image: someone taking a quiet hour for themselves
    theme: easing out of a role you still like
    meaning:
      - Keeping up a role or a habit until you are sick of it can spoil the memory.
      - Missing a thing is evidence that it mattered, and says little about whether it still fits.
    advice: Take a short break from one cherished commitment, and see what the freed time is good for.
    followup: How can I make space from something I still care about?
  - stance: withdraw
    image: an admirable retreat, carried out in good order
    gentle_image: someone courteously excusing themselves from a gathering
    theme: stepping back with courtesy
    meaning:
      - A role handed back before tempers fray can leave every friendship around it intact.
      - A warm, brief no leaves less to argue with than a long and apologetic one.
    advice: Pick one invitation or duty to decline, and do it with thanks and without a complaint.
    followup: What would a graceful step back look like for me?
  - stance: withdraw
    image: a rich and ample retreat into open country
    gentle_image: someone walking in open country
    theme: enjoying the room that distance gives
    meaning:
      - You may find that the old subject can come up now without anything in you rising to it.
      - With enough distance, what you stepped away from stops being the measure of your days.
    advice: Spend a free morning on something that has no connection at all with the old concern.
    followup: What would I love to do with the space I am gaining?
